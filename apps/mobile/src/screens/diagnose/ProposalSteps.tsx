import type { DiagnosisProposal, ProblemCandidate } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnalyzedPhoto } from '../../hooks/usePhotoAnalysis';
import { CauseList } from './CauseList';
import { LikelyCauses } from './LikelyCauses';
import { NoProblemResult } from './NoProblemResult';
import { ProblemResult } from './ProblemResult';
import { getQuestionnaireStep } from './questionnaire';
import { SpeciesRow } from './SpeciesRow';
import { SymptomQuestion } from './SymptomQuestion';

const LISTED_CAUSE_COUNT = 3;

interface ProposalStepsProps {
  plantId: string;
  analyzed: AnalyzedPhoto<DiagnosisProposal>;
  onSpeciesChange(): void;
  onRetake(): void;
}

/** The photo's result with the likeliest causes, then a chosen cause or the symptom questions. */
export function ProposalSteps({
  plantId,
  analyzed,
  onSpeciesChange,
  onRetake,
}: ProposalStepsProps) {
  const { t } = useTranslation('diagnose');
  const { result: proposal, photo, localPhoto } = analyzed;
  // Both are null while the photo's own result is shown.
  const [answers, setAnswers] = useState<string[] | null>(null);
  const [chosenCause, setChosenCause] = useState<ProblemCandidate | null>(null);
  const causes = proposal.candidates.slice(0, LISTED_CAUSE_COUNT);
  const [bestCause, ...otherCauses] = causes;
  const startQuestions = () => setAnswers([]);
  const resultProps = { plantId, photoId: photo.id, localPhoto, onReject: startQuestions };
  const speciesRow = <SpeciesRow plantId={plantId} onChange={onSpeciesChange} />;

  if (answers) {
    const step = getQuestionnaireStep(proposal, answers);
    const undoAnswer = () => setAnswers(answers.length > 0 ? answers.slice(0, -1) : null);
    if ('candidate' in step) {
      return <ProblemResult {...resultProps} {...step} source="answers" onBack={undoAnswer} />;
    }
    return (
      <SymptomQuestion
        key={step.question}
        {...step}
        onAnswer={(code) => setAnswers([...answers, code])}
        onBack={undoAnswer}
        onRestart={startQuestions}
        onRetake={onRetake}
      />
    );
  }

  if (chosenCause) {
    return (
      <ProblemResult
        key={chosenCause.problemCode}
        {...resultProps}
        candidate={chosenCause}
        source="choice"
        onBack={() => setChosenCause(null)}
      />
    );
  }

  if (proposal.outcome === 'uncertain') {
    return (
      <LikelyCauses
        localPhoto={localPhoto}
        causes={causes}
        speciesRow={speciesRow}
        onSelect={setChosenCause}
        onReject={startQuestions}
        onRetake={onRetake}
      />
    );
  }

  if (proposal.outcome === 'problem' && bestCause) {
    return (
      <ProblemResult {...resultProps} candidate={bestCause} source="photo" onBack={onRetake}>
        <CauseList title={t('causes.others')} causes={otherCauses} onSelect={setChosenCause} />
        {speciesRow}
      </ProblemResult>
    );
  }

  return (
    <NoProblemResult
      isPlant={proposal.outcome !== 'notPlant'}
      localPhoto={localPhoto}
      onRetake={onRetake}
      onReject={startQuestions}
    />
  );
}
