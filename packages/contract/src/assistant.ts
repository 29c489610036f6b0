import { z } from 'zod';
import { LIMITS } from './limits';
import { createTextSchema, dateSchema, dateTimeSchema, idSchema } from './primitives';
import { speciesSchema } from './species';

export const questionSchema = z.object({
  text: createTextSchema(LIMITS.questionLength),
  /** The plant that the question is about, whether or not `text` names it. */
  plantId: idSchema.optional(),
  /** The same for a species, as when the user answers a question back. */
  speciesName: createTextSchema(LIMITS.speciesNameLength).optional(),
});
export type QuestionInput = z.infer<typeof questionSchema>;

export const assistantQuerySchema = questionSchema.pick({ plantId: true });

export const assistantOverviewSchema = z.object({
  hasVision: z.boolean(),
  suggestions: z.array(questionSchema),
});
export type AssistantOverview = z.infer<typeof assistantOverviewSchema>;

const answerContentSchema = z.object({
  /**
   * `checked` has the built-in answer's facts; `general` only a language model's advice. In
   * `replaced`, the model's draft failed the check. `clarify` asks back, and `unanswered` does not know.
   */
  verdict: z.enum(['checked', 'general', 'replaced', 'clarify', 'unanswered']),
  /** The question to send for each choice: after `clarify`'s first note, or offered with `unanswered`. */
  choices: z
    .array(
      z.object({
        label: z.string(),
        question: z.object({
          text: z.string(),
          plantId: idSchema.optional(),
          speciesName: z.string().optional(),
        }),
      }),
    )
    .optional(),
  /** Sentences that the server rendered from its own data. */
  facts: z.array(z.string()),
  /** True if the first of `facts` says what to do about a poisoning. */
  isUrgent: z.boolean().optional(),
  /** The model's prose: screened, but not verified. May be empty. */
  advice: z.string(),
  /** Fixed cautions from the server. */
  notes: z.array(z.string()),
  /** The guides that the answer is from or, for `unanswered`, the nearest ones. */
  guideIds: z.array(z.string()).optional(),
  /** Set if Diagnose is the next step. */
  diagnosis: z.object({ plantId: idSchema.nullable() }).optional(),
  /** For `unanswered`: the text of a new topic, and a search for existing ones, which may be empty. */
  forumPrompt: z.object({ question: z.string(), query: z.string() }).optional(),
  basedOn: z.object({
    /** `id` is null for a species that is not in the garden. */
    plants: z.array(z.object({ id: idSchema.nullable(), commonName: z.string() })),
    region: z.string(),
  }),
  suggestedTask: z
    .object({ title: z.string(), dueOn: dateSchema, plantId: idSchema.nullable() })
    .nullable(),
});
export type AnswerContent = z.infer<typeof answerContentSchema>;

const messageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  text: z.string(),
  createdAt: dateTimeSchema,
});

/** `text` is `advice`, `facts` and `notes` together. */
export const answerMessageSchema = messageSchema.extend({
  ...answerContentSchema.shape,
  role: z.literal('assistant'),
  isTaskAdded: z.boolean(),
});
export type AnswerMessage = z.infer<typeof answerMessageSchema>;

export const chatMessageSchema = z.discriminatedUnion('role', [
  messageSchema.extend({ role: z.literal('user') }),
  answerMessageSchema,
]);
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const secondOpinionSchema = z.object({
  /** Null when the model cannot name a plant in the photo. */
  speciesName: z.string().nullable(),
  careSheet: speciesSchema.nullable(),
});
export type SecondOpinion = z.infer<typeof secondOpinionSchema>;
