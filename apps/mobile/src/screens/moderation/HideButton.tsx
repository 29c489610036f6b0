import type { ReportReason, ReportTarget } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet } from '../../components';
import { useReasonOptions } from '../../hooks/moderation/useReasonOptions';
import { useSubmitDecision } from '../../hooks/queries/moderation';
import { useDisclosure } from '../../hooks/useDisclosure';

export function HideButton({ target, label }: { target: ReportTarget; label: string }) {
  const { t } = useTranslation('moderation');
  const { mutate: submitDecision, isPending } = useSubmitDecision();
  const reasonOptions = useReasonOptions();
  const reasonSheet = useDisclosure();
  const { targetType, targetId } = target;

  return (
    <>
      <Button variant="danger" label={label} isLoading={isPending} onPress={reasonSheet.open} />
      <OptionSheet<ReportReason>
        isVisible={reasonSheet.isOpen}
        label={t('report.reason')}
        options={reasonOptions}
        value={undefined}
        onChange={(reason) => submitDecision({ targetType, targetId, action: 'hide', reason })}
        onClose={reasonSheet.close}
      />
    </>
  );
}
