import { LISTING_DIRECTIONS, LISTING_TYPES, type NearbyListing } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, ChipGroup, Segments, TextField } from '../../components';
import { useSaveListing } from '../../hooks/queries/listings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormPage } from '../../components/community/FormPage';
import { PhotoField } from '../../components/community/PhotoField';
import { useOptionalPhoto } from '../../hooks/community/useOptionalPhoto';
import { RulesSheet } from '../../components/moderation/RulesSheet';
import { useRulesGate } from '../../hooks/moderation/useRulesGate';
import { createListingFormSchema, needsStartTime } from './listing-form';
import { StartTimeFields } from './StartTimeFields';

/** Edits `listing`, or creates one when there are no params. */
export function ListingFormScreen({
  route,
}: StaticScreenProps<{ listing: NearbyListing; isReopening?: boolean } | undefined>) {
  const listing = route.params?.listing;
  const state = route.params?.isReopening ? 'open' : undefined;
  // The server renews a listing that an edit returns to Nearby.
  const isRenewal = state === 'open' || (listing?.state === 'open' && listing.isExpired);
  const { t } = useTranslation(['nearby', 'common', 'community']);
  const navigation = useAppNavigation();
  const rulesGate = useRulesGate();
  const saveListing = useSaveListing(listing?.id);

  const { photos, setPhotos, isPhotoChanged } = useOptionalPhoto(listing?.photo ?? null);
  const { control, formState, handleSubmit } = useSchemaForm(
    createListingFormSchema(isRenewal ? undefined : listing),
    listing ?? { type: 'cutting', direction: 'offer', title: '', body: '', startsAt: null },
  );
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: directionField } = useController({ control, name: 'direction' });
  const guard = useDiscardGuard(formState.isDirty || isPhotoChanged);

  function showListing({ id }: NearbyListing) {
    guard.allowLeaving();
    navigation.popTo('Listing', { listingId: id });
  }

  const submitForm = handleSubmit(async (values) => {
    if (!(await rulesGate.confirmRules())) return;
    const startsAt = needsStartTime(values) ? values.startsAt : null;
    saveListing.mutate({ ...values, startsAt, photos, state }, { onSuccess: showListing });
  });

  const saveLabel = t(isRenewal ? 'owner.reopen' : 'common:actions.save');

  return (
    <FormPage
      title={t(listing ? 'form.editTitle' : 'form.newTitle')}
      submitLabel={listing ? saveLabel : t('community:publish')}
      isSubmitting={saveListing.isPending}
      guard={guard}
      onSubmit={submitForm}
    >
      <Segments
        label={t('filters.direction')}
        options={LISTING_DIRECTIONS.map((value) => ({ value, label: t(`form.${value}`) }))}
        value={directionField.value}
        onChange={directionField.onChange}
      />
      <ChipGroup
        label={t('filters.type')}
        options={LISTING_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <TextField control={control} name="title" label={t('form.title')} />
      {needsStartTime({ type: typeField.value, direction: directionField.value }) && (
        <StartTimeFields control={control} expiresAt={isRenewal ? undefined : listing?.expiresAt} />
      )}
      <TextField
        multiline
        control={control}
        name="body"
        label={t('form.body')}
        hint={t('form.bodyHint')}
      />
      <PhotoField label={t('form.photo')} photos={photos} maxCount={1} onChange={setPhotos} />
      <AppText variant="caption" color="secondary">
        {t('form.privacy')}
      </AppText>
      <RulesSheet gate={rulesGate} />
    </FormPage>
  );
}
