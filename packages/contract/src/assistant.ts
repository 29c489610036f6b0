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
  isConfigured: z.boolean(),
  hasVision: z.boolean(),
  suggestions: z.array(questionSchema),
});
export type AssistantOverview = z.infer<typeof assistantOverviewSchema>;

const answerContentSchema = z.object({
  /** `general` cites no fact; `replaced` failed the check, so only facts are left. */
  verdict: z.enum(['checked', 'general', 'replaced', 'clarify']),
  /** For `clarify`, whose first note asks which plant is meant: the question to send for each. */
  choices: z
    .array(
      z.object({
        label: z.string(),
        question: z.object({
          text: z.string(),
          plantId: idSchema.optional(),
          speciesName: z.string(),
        }),
      }),
    )
    .optional(),
  /** Sentences that the server rendered from its own data. */
  facts: z.array(z.string()),
  /** The model's prose: screened, but not verified. May be empty. */
  advice: z.string(),
  /** Fixed cautions from the server. */
  notes: z.array(z.string()),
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

/** `text` is `facts`, `advice` and `notes` together. */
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
