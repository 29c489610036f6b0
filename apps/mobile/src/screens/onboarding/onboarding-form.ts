import { createGardenSchema, updateUserSchema } from '@plotling/contract';
import type { z } from 'zod';
import { placeSchema } from '../../utils/place';

export const ONBOARDING_STEPS = ['Name', 'Place', 'Soil', 'Garden'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];
export type OnboardingRouteParams = Record<OnboardingStep, undefined>;

export const onboardingSchema = createGardenSchema.omit({ lat: true, lng: true }).extend({
  place: placeSchema,
  displayName: updateUserSchema.shape.displayName.unwrap(),
});
export type OnboardingValues = z.infer<typeof onboardingSchema>;
