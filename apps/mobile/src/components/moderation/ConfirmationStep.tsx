import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ErrorNotice } from '..';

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
  const { mutateAsync, reset, error, isPending } = mutation;

  // The mutation outlives this step, so its error would otherwise show at the next confirmation.
  useEffect(() => () => reset(), [reset]);

  // A live update can unmount this step before the reply arrives, which drops `mutate`'s callbacks.
  async function confirmAction() {
    const [result] = await Promise.allSettled([mutateAsync()]);
    if (result.status === 'fulfilled') onSuccess();
  }

  return (
    <>
      <AppText color="secondary">{message}</AppText>
      <ErrorNotice error={error} />
      <Button variant="danger" label={confirmLabel} isLoading={isPending} onPress={confirmAction} />
      <Button label={t('actions.cancel')} onPress={onCancel} />
    </>
  );
}
