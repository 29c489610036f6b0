import { StepHeader } from '../../components';

const STEPS = ['photo', 'analysis', 'result'] as const;

interface DiagnoseHeaderProps {
  step: (typeof STEPS)[number];
  onBack(): void;
}

export function DiagnoseHeader({ step, onBack }: DiagnoseHeaderProps) {
  const stepNumber = STEPS.indexOf(step) + 1;
  return <StepHeader stepNumber={stepNumber} stepCount={STEPS.length} onBack={onBack} />;
}
