import type { Candidate } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Tag, Touchable } from '../../components';
import { CareSummary } from '../../components/care-sheet/CareSummary';
import { GenusNotice } from '../../components/care-sheet/GenusNotice';
import { LookalikeNotice } from '../../components/care-sheet/LookalikeNotice';
import { SpeciesHeading } from '../../components/care-sheet/SpeciesHeading';
import { ToxicityGrid } from '../../components/care-sheet/ToxicityGrid';
import { styles } from '../../components/scan/styles/CandidateCard.styles';
import { useConfidenceLabel } from '../../hooks/scan/useConfidenceLabel';

interface CandidateCardProps {
  candidate: Candidate;
  isSelected: boolean;
  onSelect(): void;
}

export function CandidateCard({ candidate, isSelected, onSelect }: CandidateCardProps) {
  const { t } = useTranslation('scan');
  const getConfidenceLabel = useConfidenceLabel();
  const { species, confidence, isUncertain } = candidate;
  const careSheet = candidate.careSheet ?? undefined;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.header}>
        <View style={styles.confidence}>
          <AppText variant="captionStrong" color={isUncertain ? 'care' : 'primary'}>
            {getConfidenceLabel(confidence)}
          </AppText>
          {isUncertain && <Tag tone="care" label={t('uncertain.tag')} />}
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'controlBorder'}
        />
      </View>
      <SpeciesHeading
        appearance={careSheet}
        commonName={careSheet?.commonName ?? species}
        speciesName={species}
      />
      <LookalikeNotice species={careSheet} />
      {isSelected && <GenusNotice species={careSheet} />}
      {isSelected && careSheet && <CareSummary species={careSheet} />}
      <ToxicityGrid species={careSheet} />
    </Touchable>
  );
}
