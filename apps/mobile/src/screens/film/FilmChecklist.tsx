import { EXPOSURES } from '@plotling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ChipGroup,
  DiscardDialog,
  EmptyState,
  Field,
  LiveText,
  Page,
  Skeleton,
} from '../../components';
import { spotImages } from '../../constants/art';
import { ZoneField } from '../../components/plants/ZoneField';
import { ChecklistItem } from './ChecklistItem';
import { FilmProgress } from './FilmProgress';
import { useChecklistForm } from './useChecklistForm';
import type { FilmAnalysis } from './useFilmAnalysis';

export function FilmChecklist({ header, film }: { header: ReactNode; film: FilmAnalysis }) {
  const { t } = useTranslation(['film', 'plants', 'scan', 'soil', 'common']);
  const form = useChecklistForm(film.frames);
  const { rows, checkedCount } = form;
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

  function renderFooter() {
    if (film.isRunning) {
      const label = t('common:actions.cancel');
      return <Button variant="outline" label={label} onPress={film.cancelAnalysis} />;
    }
    if (rows.every((row) => row.isInGarden) && checkedCount === 0) {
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
          key={row.candidate.species}
          row={row}
          planting={form.getPlanting(row)}
          isChecked={form.isChecked(row)}
          onToggle={() => form.toggleRow(row)}
        />
      ))}
      {film.isRunning && <Skeleton rowCount={1} rowHeight={110} />}
      {isComplete && rows.length === 0 && (
        <EmptyState
          image={spotImages.magnifier}
          title={t('noPlants.title')}
          message={t('noPlants.message')}
        />
      )}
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
      <DiscardDialog guard={form.guard} isSaving={form.isSaving} />
    </Page>
  );
}
