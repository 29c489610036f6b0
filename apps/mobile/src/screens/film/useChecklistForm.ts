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
import {
  buildChecklist,
  listFramesWithoutDetection,
  type ChecklistRow,
  type Corrections,
  type FilmFrame,
  type NamingTarget,
  type SpeciesChoice,
} from './film-checklist';

export function useChecklistForm(frames: FilmFrame[]) {
  const { t } = useTranslation('film');
  const navigation = useAppNavigation();
  const createPlants = useCreatePlantBatch();
  const [corrections, setCorrections] = useState<Corrections>({});
  const rows = buildChecklist(frames, usePlants().data ?? [], corrections);
  const unnamedFrames = listFramesWithoutDetection(frames).filter(({ key }) => !corrections[key]);

  const { control, handleSubmit } = useSchemaForm(updatePlantSchema, { zone: '' });
  // Null gives each plant the usual exposure of its species.
  const [sharedExposure, setSharedExposure] = useState<Exposure | null>(null);
  const [sharedIsInGround, setSharedIsInGround] = useState<boolean | null>(null);
  const [choicesBySpecies, setChoicesBySpecies] = useState(new Map<string, boolean>());

  function isChecked({ species, isUncertain, isInGarden }: ChecklistRow): boolean {
    return choicesBySpecies.get(species) ?? (!isUncertain && !isInGarden);
  }

  function toggleRow(row: ChecklistRow) {
    setChoicesBySpecies(new Map(choicesBySpecies).set(row.species, !isChecked(row)));
  }

  function setSpecies({ key }: NamingTarget, choice: SpeciesChoice) {
    setCorrections({ ...corrections, [key]: choice });
  }

  function getPlanting(row: ChecklistRow) {
    const careSheet = row.careSheet ?? undefined;
    const exposure = sharedExposure ?? careSheet?.usualExposure ?? 'open';
    const isInGround = sharedIsInGround ?? getPlantingDefaults(careSheet, exposure).isInGround;
    return { exposure, isInGround: isInGround && exposure !== 'indoor' };
  }

  const checkedRows = rows.filter(isChecked);
  const hasAddableRows = checkedRows.length > 0 || rows.some((row) => !row.isInGarden);
  const guard = useDiscardGuard(hasAddableRows);

  function showInventory(plants: Plant[]) {
    guard.allowLeaving();
    showToast(t('added', { count: plants.length }));
    navigation.popTo('Dock', { screen: 'Plants' });
  }

  const submitForm = handleSubmit(({ zone }) => {
    const plants = checkedRows.map((row) => ({
      speciesName: row.species,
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
    unnamedFrames,
    hasAddableRows,
    checkedCount: checkedRows.length,
    control,
    guard,
    sharedExposure,
    sharedIsInGround,
    isSaving: createPlants.isPending,
    isChecked,
    getPlanting,
    toggleRow,
    setSpecies,
    setSharedExposure,
    setSharedIsInGround,
    submitForm,
  };
}
