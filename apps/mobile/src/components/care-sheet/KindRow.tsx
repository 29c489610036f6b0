import { View } from 'react-native';
import { OptionRow } from '..';
import { useKindQuestion, type QuestionedSpecies } from '../../hooks/care-sheet/useKindQuestion';
import { styles } from './styles/CareFactCard.styles';

interface KindRowProps {
  species: QuestionedSpecies | undefined;
  /** The `speciesName` of the selected kind, or of the general sheet. */
  value: string;
  onChange(speciesName: string): void;
}

/** The last row of a card. Renders nothing for a species without a kind question. */
export function KindRow({ species, value, onChange }: KindRowProps) {
  const question = useKindQuestion(species);
  if (!question) return null;

  return (
    <View style={styles.footerLinks}>
      <OptionRow {...question} value={value} onChange={onChange} />
    </View>
  );
}
