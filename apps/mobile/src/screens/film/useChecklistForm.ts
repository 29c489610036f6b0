import {
  getPlantingDefaults,
  updatePlantSchema,
  type Exposure,
  type Plant,
} from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreatePlantBatch, usePlants } from '../../hooks/queries/plants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../utils/toasts';
import { buildChecklist, type ChecklistRow, type FilmFrame } from './film-checklist';

export function useChecklistForm(frames: FilmFrame[]) {
  const { t } = useTranslation('film');
  const navigation = useAppNavigation();
  const createPlants = useCreatePlantBatch();
  const rows = buildChecklist(frames, usePlants().data ?? []);

  const { control, handleSubmit } = useSchemaForm(updatePlantSchema, { zone: '' });
  // Null gives each plant the usual exposure of its species.
  const [sharedExposure, setSharedExposure] = useState<Exposure | null>(null);
  const [sharedIsInGround, setSharedIsInGround] = useState<boolean | null>(null);
  const [choicesBySpecies, setChoicesBySpecies] = useState<Record<string, boolean>>({});

  function isChecked({ candidate, isInGarden }: ChecklistRow): boolean {
    return choicesBySpecies[candidate.species] ?? !isInGarden;
  }

  function toggleRow(row: ChecklistRow) {
    setChoicesBySpecies({ ...choicesBySpecies, [row.candidate.species]: !isChecked(row) });
  }

  function getPlanting({ candidate: { careSheet } }: ChecklistRow) {
    const exposure = sharedExposure ?? careSheet.usualExposure;
    const isInGround = sharedIsInGround ?? getPlantingDefaults(careSheet, exposure).isInGround;
    return { exposure, isInGround: isInGround && exposure !== 'indoor' };
  }

  const checkedRows = rows.filter(isChecked);
  const guard = useDiscardGuard(checkedRows.length > 0);

  function showInventory(plants: Plant[]) {
    guard.allowLeaving();
    showToast(t('added', { count: plants.length }));
    navigation.popTo('Dock', { screen: 'Plants' });
  }

  const submitForm = handleSubmit(({ zone }) => {
    const plants = checkedRows.map((row) => ({
      speciesName: row.candidate.species,
      photoId: row.photo.id,
      ...getPlanting(row),
      // What is filmed is already growing, so it needs no first watering.
      isEstablished: true,
      zone,
    }));
    createPlants.mutate({ plants }, { onSuccess: showInventory });
  });

  return {
    rows,
    checkedCount: checkedRows.length,
    control,
    guard,
    sharedExposure,
    sharedIsInGround,
    isSaving: createPlants.isPending,
    isChecked,
    getPlanting,
    toggleRow,
    setSharedExposure,
    setSharedIsInGround,
    submitForm,
  };
}
