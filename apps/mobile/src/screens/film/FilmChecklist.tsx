import { EXPOSURES } from '@plotling/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ChipGroup,
  DiscardDialog,
  Field,
  LiveText,
  Notice,
  Page,
  Skeleton,
} from '../../components';
import { ZoneField } from '../../components/plants/ZoneField';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ChecklistItem } from './ChecklistItem';
import type { NamingTarget } from './film-checklist';
import { FilmProgress } from './FilmProgress';
import { NamingSheet } from './NamingSheet';
import { UnnamedFrames } from './UnnamedFrames';
import { useChecklistForm } from './useChecklistForm';
import type { FilmAnalysis } from './useFilmAnalysis';

export function FilmChecklist({ header, film }: { header: ReactNode; film: FilmAnalysis }) {
  const { t } = useTranslation(['film', 'plants', 'scan', 'soil', 'common']);
  const form = useChecklistForm(film.frames);
  const { rows, checkedCount } = form;
  const namingSheet = useDisclosure();
  // Stays set while the sheet closes.
  const [namingTarget, setNamingTarget] = useState<NamingTarget>();
  const isComplete = film.frames.every((frame) => frame.analysis);
  const exposureOptions = [
    { value: null, label: t('usualExposure') },
    ...EXPOSURES.map((value) => ({ value, label: t(`plants:exposures.${value}.label`) })),
  ];
  const plantingOptions = [
    { value: null, label: t('usualExposure') },
    { value: true, label: t('soil:planting.ground') },
    { value: false, label: t('soil:planting.pot') },
  ];

  function startNaming(target: NamingTarget) {
    setNamingTarget(target);
    namingSheet.open();
  }

  function renderFooter() {
    if (film.isRunning) {
      const label = t('common:actions.cancel');
      return <Button variant="outline" label={label} onPress={film.cancelAnalysis} />;
    }
    if (!form.hasAddableRows) {
      return <Button variant="outline" label={t('anotherVideo')} onPress={film.discardVideo} />;
    }
    return (
      <Button
        label={t('add', { count: checkedCount })}
        isDisabled={checkedCount === 0}
        isLoading={form.isSaving}
        onPress={form.submitForm}
      />
    );
  }

  return (
    <Page header={header} footer={renderFooter()}>
      <FilmProgress film={film} />
      {rows.length > 0 && (
        <LiveText role="heading" variant="heading" color="primary">
          {t('found', { count: rows.length })}
        </LiveText>
      )}
      {rows.map((row) => (
        <ChecklistItem
          key={row.key}
          row={row}
          planting={form.getPlanting(row)}
          isChecked={form.isChecked(row)}
          onToggle={() => form.toggleRow(row)}
          onCorrect={() => startNaming(row)}
        />
      ))}
      {film.isRunning && <Skeleton rowCount={1} rowHeight={110} />}
      {isComplete && rows.length === 0 && (
        <Notice tone="care" title={t('noPlants.title')} message={t('noPlants.message')} />
      )}
      {!film.isRunning && <UnnamedFrames frames={form.unnamedFrames} onSelect={startNaming} />}
      {!film.isRunning && rows.length > 0 && (
        <>
          <ZoneField control={form.control} />
          <Field label={t('exposure')}>
            <ChipGroup
              label={t('exposure')}
              options={exposureOptions}
              value={form.sharedExposure}
              onChange={form.setSharedExposure}
            />
          </Field>
          {rows.some((row) => form.getPlanting(row).exposure !== 'indoor') && (
            <Field label={t('soil:planting.label')}>
              <ChipGroup
                label={t('soil:planting.label')}
                options={plantingOptions}
                value={form.sharedIsInGround}
                onChange={form.setSharedIsInGround}
              />
            </Field>
          )}
          <AppText variant="caption" color="secondary" isCentered>
            {t('scan:safetyNote')}
          </AppText>
        </>
      )}
      {namingTarget && (
        <NamingSheet
          photo={namingTarget.photo}
          isVisible={namingSheet.isOpen}
          onSelect={(choice) => form.setSpecies(namingTarget, choice)}
          onClose={namingSheet.close}
        />
      )}
      <DiscardDialog guard={form.guard} isSaving={form.isSaving} />
    </Page>
  );
}
