import { suspensionSchema, type Author } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Sheet, TextField } from '../../components';
import { ReasonField } from '../../components/moderation/ReasonField';
import { useSuspendUser } from '../../hooks/queries/moderation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../utils/toasts';

export function SuspendButton({ user }: { user: Author }) {
  const { t } = useTranslation('moderation');
  const sheet = useDisclosure();
  const suspendUser = useSuspendUser(user.id);
  const { control, handleSubmit } = useSchemaForm(suspensionSchema, { note: '' });

  function finishSuspension() {
    sheet.close();
    showToast(t('actions.suspend'));
  }

  return (
    <>
      <Button
        variant="plain"
        icon="ban-outline"
        label={t('suspension.suspend')}
        onPress={sheet.open}
      />
      <Sheet isVisible={sheet.isOpen} title={user.displayName} onClose={sheet.close}>
        <ReasonField control={control} name="reason" />
        <TextField
          multiline
          control={control}
          name="note"
          label={t('report.note')}
          hint={t('suspension.hint')}
        />
        <ErrorNotice error={suspendUser.error} />
        <Button
          variant="danger"
          label={t('suspension.suspend')}
          isLoading={suspendUser.isPending}
          onPress={handleSubmit((suspension) =>
            suspendUser.mutate(suspension, { onSuccess: finishSuspension }),
          )}
        />
      </Sheet>
    </>
  );
}
