import type { AnswerContent } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, IconButton, LiveText } from '../../components';
import { useAddSuggestedTask } from '../../hooks/queries/assistant';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles/SuggestedTaskCard.styles';

interface SuggestedTaskCardProps {
  answerId: string;
  task: NonNullable<AnswerContent['suggestedTask']>;
  isAdded: boolean;
}

export function SuggestedTaskCard({ answerId, task, isAdded }: SuggestedTaskCardProps) {
  const { t } = useTranslation('assistant');
  const { formatDayAndMonth } = useFormatters();
  const addTask = useAddSuggestedTask();

  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{task.title}</AppText>
        <LiveText variant="caption" color="secondary">
          {isAdded ? t('task.added') : t('task.suggested', { date: formatDayAndMonth(task.dueOn) })}
        </LiveText>
      </View>
      {isAdded ? (
        <Icon name="checkmark-circle" size={28} color="primary" />
      ) : (
        <IconButton
          variant="filled"
          icon="add"
          label={t('task.add')}
          isDisabled={addTask.isPending}
          onPress={() => addTask.mutate(answerId)}
        />
      )}
    </View>
  );
}
