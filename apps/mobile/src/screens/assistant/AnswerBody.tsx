import type { AnswerMessage } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Tag } from '../../components';
import { ContentMenu } from '../../components/moderation/ContentMenu';
import { BasedOnLine } from './BasedOnLine';
import { styles } from './styles/AnswerBody.styles';
import { SuggestedTaskCard } from './SuggestedTaskCard';

export function AnswerBody({ answer }: { answer: AnswerMessage }) {
  const { t } = useTranslation('assistant');
  const { id, facts, advice, notes, suggestedTask } = answer;
  const isReplaced = answer.verdict === 'replaced' && facts.length > 0;

  return (
    <>
      {facts.length > 0 && (
        <Card style={[styles.section, styles.facts]}>
          <Tag icon="shield-checkmark" label={t('checked')} />
          {facts.map((fact) => (
            <AppText key={fact} selectable>
              {fact}
            </AppText>
          ))}
        </Card>
      )}
      {advice !== '' && (
        <View style={styles.section}>
          <Tag tone="neutral" icon="bulb-outline" label={t('general')} />
          <AppText selectable>{advice}</AppText>
        </View>
      )}
      {isReplaced && (
        <AppText variant="caption" color="secondary">
          {t('replaced')}
        </AppText>
      )}
      {notes.map((note) => (
        <AppText key={note} variant="caption" color="care">
          {note}
        </AppText>
      ))}
      {suggestedTask && (
        <SuggestedTaskCard
          key={id}
          answerId={id}
          task={suggestedTask}
          isAdded={answer.isTaskAdded}
        />
      )}
      <View style={styles.footer}>
        <BasedOnLine {...answer.basedOn} />
        <ContentMenu targetType="answer" targetId={id} />
      </View>
    </>
  );
}
