import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ErrorNotice } from '../../components';

export interface ConfirmationStepProps {
  message: string;
  confirmLabel: string;
  /** Must set `meta.hasInlineError`, since the sheet covers toasts. */
  mutation: UseMutationResult<void, Error, void>;
  onSuccess(): void;
  onCancel(): void;
}

/** Confirms a destructive action inside a sheet: iOS cannot open a dialog while a sheet closes. */
export function ConfirmationStep({
  message,
  confirmLabel,
  mutation,
  onSuccess,
  onCancel,
}: ConfirmationStepProps) {
  const { t } = useTranslation();

  return (
    <>
      <AppText color="secondary">{message}</AppText>
      <ErrorNotice error={mutation.error} />
      <Button
        variant="danger"
        label={confirmLabel}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(undefined, { onSuccess })}
      />
      <Button label={t('actions.cancel')} onPress={onCancel} />
    </>
  );
}
