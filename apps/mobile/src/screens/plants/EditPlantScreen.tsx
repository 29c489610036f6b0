import { updatePlantSchema, type Plant } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DiscardDialog,
  Field,
  Header,
  Page,
  QueryPage,
  Segments,
} from '../../components';
import { usePlant, useUpdatePlant } from '../../hooks/queries/plants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { pickDirtyValues } from '../../utils/forms';
import { SpeciesHeading } from '../care-sheet/SpeciesHeading';
import { DeletePlantButton } from './DeletePlantButton';
import { PlantFields } from './PlantFields';

const EDITABLE_STATUSES = updatePlantSchema.shape.status.unwrap().options;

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

  const { control, formState, handleSubmit } = useSchemaForm(updatePlantSchema, {
    commonName: plant.customName ?? '',
    zone: plant.zone ?? '',
    exposure: plant.exposure,
    isInGround: plant.isInGround,
    wateringEveryDays: plant.wateringEveryDays,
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

  function showDock() {
    guard.allowLeaving();
    navigation.popToTop();
  }

  const submitForm = handleSubmit((values) =>
    updatePlant.mutate(pickDirtyValues(values, dirtyFields), { onSuccess: guard.leaveScreen }),
  );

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
      <Card>
        <SpeciesHeading
          appearance={plant}
          commonName={plant.commonName}
          speciesName={plant.speciesName}
        />
      </Card>
      <PlantFields
        control={control}
        namePlaceholder={plant.customName ? plant.speciesName : plant.commonName}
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
      <DiscardDialog guard={guard} />
    </Page>
  );
}
