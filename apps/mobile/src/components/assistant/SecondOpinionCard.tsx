import type { Photo, SecondOpinion } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, ErrorNotice } from '..';
import { useAssistantOverview, useSecondOpinion } from '../../hooks/queries/assistant';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SpeciesHeading } from '../care-sheet/SpeciesHeading';
import { ToxicityGrid } from '../care-sheet/ToxicityGrid';

/** Renders nothing unless the server's chat model reads images. */
export function SecondOpinionCard({ photo }: { photo: Photo }) {
  const { t } = useTranslation('assistant');
  const hasVision = useAssistantOverview().data?.hasVision;
  const secondOpinion = useSecondOpinion();
  if (!hasVision) return null;

  return (
    <Card title={t('opinion.title')}>
      {secondOpinion.data ? (
        <OpinionResult {...secondOpinion.data} photo={photo} />
      ) : (
        <>
          <AppText variant="caption" color="secondary">
            {t('opinion.offer')}
          </AppText>
          <ErrorNotice error={secondOpinion.error} />
          <Button
            variant="outline"
            label={t('opinion.request')}
            isLoading={secondOpinion.isPending}
            onPress={() => secondOpinion.mutate(photo.id)}
          />
        </>
      )}
    </Card>
  );
}

function OpinionResult({ speciesName, careSheet, photo }: SecondOpinion & { photo: Photo }) {
  const { t } = useTranslation('assistant');
  const navigation = useAppNavigation();
  if (!speciesName) return <AppText color="secondary">{t('opinion.none')}</AppText>;

  const species = careSheet ?? undefined;
  return (
    <>
      <AppText variant="caption" color="care">
        {t('opinion.caution')}
      </AppText>
      <SpeciesHeading
        appearance={species}
        commonName={species?.commonName ?? speciesName}
        speciesName={speciesName}
      />
      <ToxicityGrid species={species} />
      <Button
        variant="outline"
        label={t('opinion.accept')}
        onPress={() => navigation.navigate('NewPlant', { speciesName, species, photo })}
      />
    </>
  );
}
