import { createListingSchema, type CreateListingInput } from '@plotling/contract';
import { i18n } from '../../locales/i18n';

export function needsStartTime({
  type,
  direction,
}: Pick<CreateListingInput, 'type' | 'direction'>): boolean {
  return type === 'openGarden' && direction === 'offer';
}

export const listingFormSchema = createListingSchema.refine(
  (values) => !needsStartTime(values) || Boolean(values.startsAt),
  { path: ['startsAt'], error: () => i18n.t('validation.required') },
);
