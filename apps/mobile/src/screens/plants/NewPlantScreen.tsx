import {
  getPlantingDefaults,
  MS_PER_MINUTE,
  updatePlantSchema,
  type Photo,
  type Plant,
  type Species,
} from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, DiscardDialog, Header, Page } from '../../components';
import { useCreatePlant, usePlants } from '../../hooks/queries/plants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../utils/toasts';
import { KindField } from '../../components/care-sheet/KindField';
import { SpeciesHeading } from '../../components/care-sheet/SpeciesHeading';
import { ToxicityGrid } from '../../components/care-sheet/ToxicityGrid';
import { isAgeAsked } from './PlantingFields';
import { PlantFields } from './PlantFields';
import { GenusNotice } from '../../components/care-sheet/GenusNotice';

const ANSWER_REUSE_MS = 60 * MS_PER_MINUTE;

type Props = StaticScreenProps<{
  speciesName: string;
  /** Undefined when `speciesName` is free text. */
  species?: Species;
  variety?: string;
  photo?: Photo;
}>;

/** Someone who lists a mature garden answers once. */
function wasLastPlantEstablished(plants: Plant[]): boolean {
  const [lastPlant] = plants
    .filter(
      (plant) => plant.isInGround && Date.now() - Date.parse(plant.createdAt) < ANSWER_REUSE_MS,
    )
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  return lastPlant?.isEstablished ?? false;
}

export function NewPlantScreen({ route }: Props) {
  const { speciesName, species, variety = '', photo } = route.params;
  const { t } = useTranslation('plants');
  const navigation = useAppNavigation();
  const createPlant = useCreatePlant();
  const { data: plants = [] } = usePlants();
  const exposure = species?.usualExposure ?? 'open';

  const { control, formState, handleSubmit } = useSchemaForm(updatePlantSchema, {
    commonName: '',
    variety,
    zone: '',
    exposure,
    ...getPlantingDefaults(species, exposure),
    // A scanned plant is often a new purchase, which needs its first watering.
    isEstablished: !photo && wasLastPlantEstablished(plants),
    wateringEveryDays: null,
    lastWateredOn: null,
    plantedOn: null,
  });
  const guard = useDiscardGuard(formState.isDirty);

  function leaveForm(plant: Plant) {
    guard.allowLeaving();
    showToast(t('added', { name: plant.commonName }));
    const isForDiagnosis = navigation.getState().routes.some(({ name }) => name === 'Diagnose');
    if (isForDiagnosis) navigation.popTo('Diagnose', { plantId: plant.id }, { merge: true });
    else navigation.popTo('Dock', { screen: 'Plants' });
  }

  const submitForm = handleSubmit((values) => {
    const isEstablished = values.isEstablished && isAgeAsked(values, species);
    createPlant.mutate(
      {
        ...values,
        isEstablished,
        speciesName: values.speciesName ?? speciesName,
        photoId: photo?.id,
      },
      { onSuccess: leaveForm },
    );
  });

  const displayName = species?.commonName ?? speciesName;
  return (
    <Page
      header={<Header title={t('form.newTitle')} onBack={navigation.goBack} />}
      footer={
        <Button label={t('add.submit')} isLoading={createPlant.isPending} onPress={submitForm} />
      }
    >
      <Card>
        <SpeciesHeading appearance={species} commonName={displayName} speciesName={speciesName} />
        <GenusNotice species={species} />
        <ToxicityGrid species={species} />
        <KindField control={control} species={species} />
      </Card>
      <PlantFields control={control} namePlaceholder={displayName} species={species} />
      <DiscardDialog guard={guard} isSaving={createPlant.isPending} />
    </Page>
  );
}
