import type { AnswerMessage, QuestionInput } from '@plotling/contract';
import { AppText, Icon, ListItem } from '../../components';

interface ClarificationProps {
  answer: AnswerMessage;
  /** Undefined once the thread has moved on, which hides the choices. */
  onChoose?(question: QuestionInput): void;
}

export function Clarification({ answer, onChoose }: ClarificationProps) {
  const [prompt, ...cautions] = answer.notes;

  return (
    <>
      <AppText>{prompt}</AppText>
      {onChoose &&
        answer.choices?.map(({ label, question }) => (
          <ListItem
            key={question.speciesName}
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
    </>
  );
}
