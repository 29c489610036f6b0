import {
  createListingSchema,
  type CreateListingInput,
  type NearbyListing,
} from '@plotling/contract';
import { i18n } from '../../locales/i18n';

export function needsStartTime({
  type,
  direction,
}: Pick<CreateListingInput, 'type' | 'direction'>): boolean {
  return type === 'openGarden' && direction === 'offer';
}

export function isUpcoming(startsAt: string | null | undefined): boolean {
  return Date.parse(startsAt ?? '') > Date.now();
}

/** `keptListing` is a listing that may keep its start time, because saving does not renew it. */
export function createListingFormSchema(keptListing?: NearbyListing) {
  return createListingSchema.superRefine(({ startsAt, ...values }, context) => {
    const isKept = Boolean(startsAt) && startsAt === keptListing?.startsAt;
    if (!needsStartTime(values) || isUpcoming(startsAt) || isKept) return;
    const message = startsAt ? i18n.t('nearby:form.timeInPast') : i18n.t('validation.required');
    context.addIssue({ code: 'custom', path: ['startsAt'], message });
  });
}
