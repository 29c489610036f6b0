import { z } from 'zod';

export const SECOND_OPINION_SCHEMA_NAME = 'plant_name';

/** `refusal` is in both schemas because llama.cpp and Ollama have no refusal field. */
export const modelAnswerSchema = z.object({
  refusal: z.boolean(),
  advice: z.string().max(600),
  task: z
    .object({
      title: z.string().max(80),
      dueInDays: z.int().min(0).max(365),
    })
    .nullable(),
});
export type ModelAnswer = z.infer<typeof modelAnswerSchema>;

export const modelOpinionSchema = z.object({
  refusal: z.boolean(),
  scientificName: z.string().max(60).nullable(),
});
export type ModelOpinion = z.infer<typeof modelOpinionSchema>;
