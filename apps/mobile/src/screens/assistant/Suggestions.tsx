import type { QuestionInput } from '@plotling/contract';
import { ScrollView, View } from 'react-native';
import { AppText, Icon, ListItem, Touchable } from '../../components';
import { styles as chipStyles } from '../../components/styles/ChipGroup.styles';
import { styles } from './styles/Suggestions.styles';

interface SuggestionsProps {
  suggestions: QuestionInput[];
  onSelect(question: QuestionInput): void;
}

export function SuggestionList({ suggestions, onSelect }: SuggestionsProps) {
  return (
    <View style={styles.list}>
      {suggestions.map((question) => (
        <ListItem
          key={question.text}
          leading={
            <Icon name={question.plantId ? 'leaf-outline' : 'sunny-outline'} color="selected" />
          }
          title={question.text}
          onPress={() => onSelect(question)}
        />
      ))}
    </View>
  );
}

export function SuggestionChips({
  suggestions,
  onSelect,
  isDisabled,
}: SuggestionsProps & { isDisabled: boolean }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={chipStyles.scroller}
      contentContainerStyle={[chipStyles.group, chipStyles.inset, styles.chips]}
    >
      {suggestions.map((question) => (
        <Touchable
          key={question.text}
          disabled={isDisabled}
          onPress={() => onSelect(question)}
          style={[chipStyles.chip, styles.chip]}
        >
          <AppText variant="caption" color={isDisabled ? 'placeholder' : 'primary'}>
            {question.text}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}
