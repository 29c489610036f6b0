import { z } from 'zod';
import { dateSchema } from './primitives';

const moistureEstimateSchema = z.object({
  status: z.literal('estimated'),
  /** The available water left in the root zone this morning, from 0 to 1. */
  moisture: z.number(),
  /** The `moisture` at which a watering is due. */
  wateringThreshold: z.number(),
  /** The day that crosses the threshold if no more rain falls. It may be in the past. */
  moistUntil: dateSchema,
});
export type MoistureEstimate = z.infer<typeof moistureEstimateSchema>;

/** An estimate, or the reason why the plant has none. */
export const soilMoistureSchema = z.discriminatedUnion('status', [
  moistureEstimateSchema,
  z.object({ status: z.literal('notInOpenGround') }),
  z.object({ status: z.literal('weatherUnavailable') }),
]);
export type SoilMoisture = z.infer<typeof soilMoistureSchema>;

export const wateringSavingsSchema = z.object({ savedWateringCount: z.int() });
export type WateringSavings = z.infer<typeof wateringSavingsSchema>;
