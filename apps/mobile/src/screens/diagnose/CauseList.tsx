import type { ProblemCandidate } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ListItem, Tag } from '../../components';
import { styles } from './styles/CauseList.styles';

const EVIDENCE_TONES = {
  photo: 'leaf',
  species: 'neutral',
  weather: 'water',
  watering: 'water',
} as const;

interface CauseListProps {
  title?: string;
  causes: ProblemCandidate[];
  onSelect(cause: ProblemCandidate): void;
}

/** Each cause with the sign that tells it from the others, and what speaks for it. */
export function CauseList({ title, causes, onSelect }: CauseListProps) {
  const { t } = useTranslation('diagnose');

  return (
    <View style={styles.list}>
      {title !== undefined && (
        <AppText role="heading" variant="heading" color="primary">
          {title}
        </AppText>
      )}
      {causes.map((cause) => (
        <ListItem
          key={cause.problemCode}
          title={cause.problem}
          subtitle={cause.sign}
          onPress={() => onSelect(cause)}
        >
          <View style={styles.tags}>
            {cause.evidence.map((kind) => (
              <Tag key={kind} tone={EVIDENCE_TONES[kind]} label={t(`evidence.${kind}`)} />
            ))}
          </View>
        </ListItem>
      ))}
    </View>
  );
}
