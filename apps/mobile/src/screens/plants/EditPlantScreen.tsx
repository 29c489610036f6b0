import { updatePlantSchema, type Plant } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DiscardDialog, Field, Header, Page, QueryPage, Segments } from '../../components';
import { usePlant, useUpdatePlant } from '../../hooks/queries/plants';
import { useSpecies } from '../../hooks/queries/species';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { pickDirtyValues } from '../../utils/forms';
import { DeletePlantButton } from './DeletePlantButton';
import { PlantFields } from './PlantFields';
import { SpeciesCard, type SpeciesCorrection } from './SpeciesCard';

const EDITABLE_STATUSES = updatePlantSchema.shape.status.unwrap().options;
const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function EditPlantScreen({ route }: StaticScreenProps<{ plantId: string }>) {
  const { t } = useTranslation('plants');
  const plantQuery = usePlant(route.params.plantId);

  return (
    <QueryPage title={t('form.editTitle')} query={plantQuery}>
      {(plant) => <PlantEditor plant={plant} />}
    </QueryPage>
  );
}

function PlantEditor({ plant }: { plant: Plant }) {
  const { t } = useTranslation(['plants', 'common']);
  const navigation = useAppNavigation();
  const updatePlant = useUpdatePlant(plant.id);
  const { data: savedSpecies } = useSpecies(plant.speciesName, plant.hasCareSheet);
  const [correction, setCorrection] = useState<SpeciesCorrection | null>(null);

  const { control, formState, handleSubmit, setValue } = useSchemaForm(updatePlantSchema, {
    speciesName: plant.speciesName,
    commonName: plant.customName ?? '',
    variety: plant.variety ?? '',
    zone: plant.zone ?? '',
    exposure: plant.exposure,
    isInGround: plant.isInGround,
    potSize: plant.potSize ?? undefined,
    isEstablished: plant.isEstablished,
    wateringEveryDays: plant.hasCustomInterval ? plant.wateringEveryDays : null,
    lastWateredOn: plant.lastWateredOn,
    plantedOn: plant.plantedOn,
    status: plant.status === 'dead' || plant.status === 'removed' ? plant.status : 'healthy',
  });
  const { isDirty, dirtyFields } = formState;
  const { field: status } = useController({ control, name: 'status' });
  const statusOptions = EDITABLE_STATUSES.map((value) => ({
    value,
    label: t(`statuses.${value}`),
  }));
  const guard = useDiscardGuard(isDirty);

  function correctSpecies(newCorrection: SpeciesCorrection | null) {
    setCorrection(newCorrection);
    setValue('speciesName', (newCorrection ?? plant).speciesName, USER_EDIT_OPTIONS);
  }

  function showDock() {
    guard.allowLeaving();
    navigation.popToTop();
  }

  const submitForm = handleSubmit((values) =>
    updatePlant.mutate(pickDirtyValues(values, dirtyFields), { onSuccess: guard.leaveScreen }),
  );

  const savedSpeciesLabel = plant.customName
    ? (plant.scientificName ?? plant.speciesName)
    : plant.commonName;
  return (
    <Page
      header={<Header title={t('form.editTitle')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={!isDirty}
          isLoading={updatePlant.isPending}
          onPress={submitForm}
        />
      }
    >
      <SpeciesCard plant={plant} correction={correction} onChange={correctSpecies} />
      <PlantFields
        control={control}
        namePlaceholder={correction?.commonName ?? savedSpeciesLabel}
        species={correction ? correction.species : savedSpecies}
        addedOn={plant.createdAt.slice(0, 10)}
      />
      <Field label={t('form.status')} hint={t('form.statusHint')}>
        <Segments
          label={t('form.status')}
          options={statusOptions}
          value={status.value}
          onChange={status.onChange}
        />
      </Field>
      <DeletePlantButton plant={plant} onDeleted={showDock} />
      <DiscardDialog guard={guard} isSaving={updatePlant.isPending} />
    </Page>
  );
}
