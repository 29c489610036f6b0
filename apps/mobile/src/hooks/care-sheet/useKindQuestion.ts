import type { CareProfile } from '@plotling/contract';
import { useTranslation } from 'react-i18next';

export type QuestionedSpecies = Pick<CareProfile, 'speciesName' | 'kindQuestion' | 'kindOf'>;

/** The question that selects a kind. Each option's value is a `speciesName`. Null without one. */
export function useKindQuestion(species: QuestionedSpecies | undefined) {
  const { t } = useTranslation('care');
  if (!species?.kindQuestion) return null;

  const { question, answers } = species.kindQuestion;
  const options = answers.map(({ answer, speciesName }) => ({
    value: speciesName,
    label: t(`kinds.answers.${answer}`),
  }));
  const generalName = species.kindOf ?? species.speciesName;
  return {
    label: t(`kinds.questions.${question}`),
    options: [...options, { value: generalName, label: t('kinds.notSure') }],
  };
}
