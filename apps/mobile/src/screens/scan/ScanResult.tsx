import type { Candidate, Identification } from '@plotling/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice, Page, Tag, TapedPhoto } from '../../components';
import { SecondOpinionCard } from '../../components/assistant/SecondOpinionCard';
import { PhotoVerdict } from '../../components/scan/PhotoVerdict';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AnalyzedPhoto } from '../../hooks/usePhotoAnalysis';
import type { LocalPhoto } from '../../utils/local-photo';
import { CandidateList } from './CandidateList';
import { PhotoStripCard } from './PhotoStripCard';
import { styles } from './styles/ScanResult.styles';

const CONDITION_TONES = { healthy: 'leaf', sick: 'danger', unknown: 'neutral' } as const;

type Scan = AnalyzedPhoto<Identification>;

interface ScanResultProps {
  header: ReactNode;
  scans: [Scan, ...Scan[]];
  onAddPhoto(photo: LocalPhoto): void;
  onRestart(): void;
}

export function ScanResult({ header, scans, onAddPhoto, onRestart }: ScanResultProps) {
  const { t } = useTranslation(['scan', 'plants']);
  const navigation = useAppNavigation();
  const [{ photo, localPhoto }] = scans;
  const { candidates, conditionLabel } = (scans.at(-1) ?? scans[0]).result;
  const certainCandidate = candidates.find((candidate) => !candidate.isUncertain);
  const [selectedCandidate, setSelectedCandidate] = useState(certainCandidate);

  function openSearch() {
    navigation.navigate('SpeciesSearch', { photo });
  }

  function openForm({ species: speciesName, careSheet }: Candidate) {
    navigation.navigate('NewPlant', { speciesName, species: careSheet ?? undefined, photo });
  }

  function openDiagnose() {
    const scan = { localPhoto, photo, candidate: selectedCandidate };
    navigation.navigate('Diagnose', { scan }, { pop: true });
  }

  if (candidates.length === 0) {
    return (
      <Page
        header={header}
        footer={
          <>
            <Button icon="camera" label={t('retake')} onPress={onRestart} />
            <Button variant="outline" label={t('plants:add.byName')} onPress={openSearch} />
          </>
        }
      >
        <Notice tone="care" title={t('notPlant.title')} message={t('notPlant.message')} />
        <TapedPhoto photo={localPhoto} width="86%" label={t('photo')} title={t('photo')} />
      </Page>
    );
  }

  const askButton = (
    <Button
      variant="outline"
      icon="people-outline"
      label={t('ask.action')}
      onPress={() =>
        navigation.navigate('AskGardeners', { photos: scans.map((scan) => scan.photo) })
      }
    />
  );
  const diagnoseButton = (
    <Button variant="outline" icon="medkit-outline" label={t('diagnose')} onPress={openDiagnose} />
  );
  const photoStrip = (
    <PhotoStripCard
      photos={scans.map((scan) => scan.localPhoto)}
      isMainAction={!selectedCandidate}
      onAddPhoto={onAddPhoto}
    />
  );
  const footer = selectedCandidate ? (
    <>
      <Button label={t('plants:add.submit')} onPress={() => openForm(selectedCandidate)} />
      <Button variant="plain" label={t('reject')} onPress={openSearch} />
    </>
  ) : (
    <>
      {askButton}
      <Button variant="plain" icon="search" label={t('plants:add.byName')} onPress={openSearch} />
    </>
  );

  return (
    <Page header={header} footer={footer}>
      {certainCandidate ? (
        <PhotoVerdict photo={localPhoto} title={t('found')}>
          <AppText variant="caption" color="secondary" style={styles.conditionLabel}>
            {t('condition')}
          </AppText>
          <Tag tone={CONDITION_TONES[conditionLabel]} label={t(`conditions.${conditionLabel}`)} />
        </PhotoVerdict>
      ) : (
        <>
          <Notice
            tone="care"
            icon="help-circle"
            title={t('uncertain.title')}
            message={t('uncertain.message')}
          />
          {photoStrip}
          <AppText role="heading" variant="heading" color="primary">
            {t('candidates')}
          </AppText>
        </>
      )}
      {conditionLabel === 'sick' && diagnoseButton}

      <CandidateList
        candidates={candidates}
        selectedCandidate={selectedCandidate}
        onSelect={setSelectedCandidate}
      />
      <AppText variant="caption" color="secondary" isCentered>
        {t('safetyNote')}
      </AppText>

      {certainCandidate ? photoStrip : <SecondOpinionCard photo={photo} />}
      {conditionLabel !== 'sick' && diagnoseButton}
      {selectedCandidate && askButton}
      <Button variant="plain" icon="camera-outline" label={t('retake')} onPress={onRestart} />
    </Page>
  );
}
