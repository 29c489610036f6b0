import type { Candidate } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components';
import { CandidateCard } from './CandidateCard';
import { isUnlikely } from '../../utils/confidence';
import { styles } from './styles/CandidateList.styles';

interface CandidateListProps {
  candidates: Candidate[];
  selectedCandidate?: Candidate;
  onSelect(candidate: Candidate): void;
}

export function CandidateList({ candidates, selectedCandidate, onSelect }: CandidateListProps) {
  const { t } = useTranslation('scan');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCandidates = candidates.filter(
    (candidate, rank) => isExpanded || rank === 0 || !isUnlikely(candidate),
  );

  return (
    <>
      <View role="radiogroup" aria-label={t('candidates')} style={styles.list}>
        {visibleCandidates.map((candidate) => (
          <CandidateCard
            key={candidate.species}
            candidate={candidate}
            isSelected={candidate === selectedCandidate}
            onSelect={() => onSelect(candidate)}
          />
        ))}
      </View>
      {visibleCandidates.length < candidates.length && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('showUnlikely')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
