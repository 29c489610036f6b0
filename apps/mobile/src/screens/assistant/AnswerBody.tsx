import type { AnswerMessage, QuestionInput } from '@plotling/contract';
import { View } from 'react-native';
import { AppText, Icon, ListItem, Notice } from '../../components';
import { ContentMenu } from '../../components/moderation/ContentMenu';
import { AnswerLinks } from './AnswerLinks';
import { AnswerText } from './AnswerText';
import { BasedOnLine } from './BasedOnLine';
import { styles } from './styles/AnswerBody.styles';
import { SuggestedTaskCard } from './SuggestedTaskCard';

interface AnswerBodyProps {
  answer: AnswerMessage;
  /** Undefined once the thread has moved on, which hides the choices. */
  onChoose?(question: QuestionInput): void;
}

export function AnswerBody({ answer, onChoose }: AnswerBodyProps) {
  const { id, verdict, suggestedTask } = answer;
  const hasAnswer = verdict !== 'clarify' && verdict !== 'unanswered';
  const [urgentAdvice, ...facts] = answer.isUrgent ? answer.facts : ['', ...answer.facts];
  const [statement, ...cautions] = hasAnswer ? ['', ...answer.notes] : answer.notes;

  return (
    <>
      {urgentAdvice ? <Notice tone="danger" icon="call" message={urgentAdvice} /> : null}
      <AnswerText facts={statement ? [statement] : facts} advice={answer.advice} />
      {onChoose &&
        answer.choices?.map(({ label, question }) => (
          <ListItem
            key={`${label} ${question.speciesName}`}
            leading={<Icon name="leaf-outline" color="selected" />}
            title={label}
            onPress={() => onChoose(question)}
          />
        ))}
      {cautions.map((caution) => (
        <AppText key={caution} variant="caption" color="care">
          {caution}
        </AppText>
      ))}
      <AnswerLinks answer={answer} />
      {suggestedTask && (
        <SuggestedTaskCard
          key={id}
          answerId={id}
          task={suggestedTask}
          isAdded={answer.isTaskAdded}
        />
      )}
      {hasAnswer && (
        <View style={styles.footer}>
          <BasedOnLine {...answer.basedOn} />
          <ContentMenu targetType="answer" targetId={id} />
        </View>
      )}
    </>
  );
}
