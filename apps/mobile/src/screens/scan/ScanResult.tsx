import type { Candidate, Identification, Photo } from '@plotling/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice, Page, Tag, TapedPhoto } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocalPhoto } from '../../utils/local-photo';
import { SecondOpinionCard } from '../../components/assistant/SecondOpinionCard';
import { CandidateList } from './CandidateList';
import { PhotoVerdict } from '../../components/scan/PhotoVerdict';
import { styles } from './styles/ScanResult.styles';

const CONDITION_TONES = { healthy: 'leaf', sick: 'danger', unknown: 'neutral' } as const;

interface ScanResultProps {
  header: ReactNode;
  localPhoto: LocalPhoto;
  photo: Photo;
  identification: Identification;
  onRetake(): void;
}

export function ScanResult({
  header,
  localPhoto,
  photo,
  identification,
  onRetake,
}: ScanResultProps) {
  const { t } = useTranslation(['scan', 'plants']);
  const navigation = useAppNavigation();
  const { candidates, conditionLabel } = identification;
  const [selectedCandidate, setSelectedCandidate] = useState(candidates[0]);
  const isUncertain = candidates.every((candidate) => candidate.isUncertain);

  function openSearch() {
    navigation.navigate('SpeciesSearch', { photo });
  }

  function openForm({ species, careSheet }: Candidate) {
    navigation.navigate('NewPlant', { speciesName: species, species: careSheet, photo });
  }

  function openDiagnose({ careSheet }: Candidate) {
    navigation.popTo('Diagnose', { scan: { localPhoto, photo, species: careSheet } });
  }

  const retakeButton = <Button icon="camera" label={t('retake')} onPress={onRetake} />;

  if (!selectedCandidate) {
    return (
      <Page
        header={header}
        footer={
          <>
            {retakeButton}
            <Button variant="outline" label={t('plants:add.byName')} onPress={openSearch} />
          </>
        }
      >
        <Notice tone="care" title={t('notPlant.title')} message={t('notPlant.message')} />
        <TapedPhoto photo={localPhoto} width="86%" label={t('photo')} title={t('photo')} />
      </Page>
    );
  }

  return (
    <Page
      header={header}
      footer={
        <>
          <Button
            variant={isUncertain ? 'outline' : 'primary'}
            label={t('plants:add.submit')}
            onPress={() => openForm(selectedCandidate)}
          />
          <Button variant="plain" label={t('reject')} onPress={openSearch} />
        </>
      }
    >
      <PhotoVerdict photo={localPhoto} title={isUncertain ? t('uncertain.title') : t('found')}>
        <AppText variant="caption" color="secondary" style={styles.conditionLabel}>
          {t('condition')}
        </AppText>
        <Tag tone={CONDITION_TONES[conditionLabel]} label={t(`conditions.${conditionLabel}`)} />
      </PhotoVerdict>

      {conditionLabel === 'sick' && (
        <Button
          variant="outline"
          icon="medkit-outline"
          label={t('diagnose')}
          onPress={() => openDiagnose(selectedCandidate)}
        />
      )}
      {isUncertain && (
        <Notice tone="care" message={t('uncertain.message')}>
          {retakeButton}
        </Notice>
      )}

      <CandidateList
        candidates={candidates}
        selectedCandidate={selectedCandidate}
        onSelect={setSelectedCandidate}
      />
      {isUncertain && <SecondOpinionCard photo={photo} />}
      <AppText variant="caption" color="secondary" isCentered>
        {t('safetyNote')}
      </AppText>
      {!isUncertain && (
        <Button variant="plain" icon="camera-outline" label={t('retake')} onPress={onRetake} />
      )}
    </Page>
  );
}
