import type { DiagnosisProposal, ProblemCandidate } from '@plotling/contract';
import { useState } from 'react';
import type { AnalyzedPhoto } from '../../hooks/usePhotoAnalysis';
import { NoProblemResult } from './NoProblemResult';
import { ProblemResult } from './ProblemResult';
import { getQuestionnaireStep } from './questionnaire';
import { SymptomQuestion } from './SymptomQuestion';

interface ProposalStepsProps {
  plantId: string;
  analyzed: AnalyzedPhoto<DiagnosisProposal>;
  onRetake(): void;
}

/** The photo's result, or the symptom questions when it is uncertain or the gardener rejects it. */
export function ProposalSteps({ plantId, analyzed, onRetake }: ProposalStepsProps) {
  const { result: proposal, photo, localPhoto } = analyzed;
  const isUncertain = proposal.outcome === 'uncertain';
  // Null while the photo's own result is shown.
  const [answers, setAnswers] = useState<string[] | null>(isUncertain ? [] : null);
  const startQuestions = () => setAnswers([]);

  function goBack() {
    if (answers && answers.length > 0) setAnswers(answers.slice(0, -1));
    else if (answers && !isUncertain) setAnswers(null);
    else onRetake();
  }

  function renderProblem(candidate: ProblemCandidate) {
    return (
      <ProblemResult
        plantId={plantId}
        photoId={photo.id}
        localPhoto={localPhoto}
        candidate={candidate}
        isFromAnswers={answers !== null}
        onBack={goBack}
        onReject={startQuestions}
      />
    );
  }

  if (answers) {
    const step = getQuestionnaireStep(proposal, answers);
    if ('candidate' in step) return renderProblem(step.candidate);
    return (
      <SymptomQuestion
        key={step.question}
        {...step}
        isPhotoUncertain={isUncertain}
        onAnswer={(code) => setAnswers([...answers, code])}
        onBack={goBack}
        onRestart={startQuestions}
        onRetake={onRetake}
      />
    );
  }

  const candidate = proposal.candidates.find((item) => item.problemCode === proposal.problemCode);
  if (candidate) return renderProblem(candidate);
  return (
    <NoProblemResult
      isPlant={proposal.outcome !== 'notPlant'}
      localPhoto={localPhoto}
      onRetake={onRetake}
      onReject={startQuestions}
    />
  );
}
