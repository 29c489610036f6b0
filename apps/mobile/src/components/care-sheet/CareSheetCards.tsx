import type { MonthWindow, Species } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Card, FactRow, Notice, QueryView, Skeleton } from '..';
import { iconImages, soilImages } from '../../constants/art';
import { useSpecies } from '../../hooks/queries/species';
import { useFormatters } from '../../hooks/useFormatters';
import { useUnitFormatters } from '../../hooks/useUnitFormatters';
import { LookalikeNotice } from './LookalikeNotice';
import { ToxicityCard } from './ToxicityCard';
import { GenusNotice } from './GenusNotice';

const SEASONAL_FACTS = [
  { field: 'bloomWindows', image: iconImages.flower, tone: 'danger' },
  { field: 'harvestWindows', image: iconImages.basket, tone: 'care' },
  { field: 'pruneWindows', image: iconImages.scissors, tone: 'leaf' },
] as const;

export function CareSheetCards({ speciesName }: { speciesName: string }) {
  const speciesQuery = useSpecies(speciesName);

  return (
    <QueryView query={speciesQuery} skeleton={<Skeleton rowCount={2} rowHeight={160} />}>
      {(species) => (
        <>
          <GenusNotice species={species} />
          <NeedsCard species={species} />
          <SeasonsCard species={species} />
          <ToxicityCard species={species} />
        </>
      )}
    </QueryView>
  );
}

function NeedsCard({ species }: { species: Species }) {
  const { t } = useTranslation(['care', 'garden']);
  const { formatTemperature } = useUnitFormatters();
  const soilNames = species.soils.map((soil) => t(`garden:soils.${soil}.label`));

  return (
    <Card title={t('needs')}>
      <FactRow
        image={iconImages.sun}
        tone="care"
        label={t('light')}
        value={t(`lightLevels.${species.light}`)}
      />
      <FactRow
        image={soilImages.loam}
        tone="leaf"
        label={t('garden:soil')}
        value={soilNames.join(', ')}
      />
      <FactRow
        image={iconImages.thermometer}
        tone="water"
        label={t('minTemperature')}
        value={formatTemperature(species.minTempC)}
        detail={t(`lifecycles.${species.lifecycle}`)}
      />
      {species.isInvasive && <Notice tone="care" message={t('invasive')} />}
      {species.isWeed && <Notice tone="neutral" icon="information-circle" message={t('weed')} />}
    </Card>
  );
}

function SeasonsCard({ species }: { species: Species }) {
  const { t } = useTranslation('care');
  const { formatMonth } = useFormatters();
  const facts = SEASONAL_FACTS.filter(({ field }) => species[field].length > 0);
  if (facts.length === 0) return null;

  function formatWindow({ from, to }: MonthWindow): string {
    return from === to ? formatMonth(from) : `${formatMonth(from)} – ${formatMonth(to)}`;
  }

  return (
    <Card title={t('seasons')}>
      {facts.map(({ field, image, tone }) => (
        <FactRow
          key={field}
          image={image}
          tone={tone}
          label={t(field)}
          value={species[field].map(formatWindow).join(', ')}
          detail={
            field === 'pruneWindows' && species.pruneMethod !== 'prune'
              ? t(`pruneMethods.${species.pruneMethod}`)
              : undefined
          }
        />
      ))}
      <LookalikeNotice species={species} />
    </Card>
  );
}
