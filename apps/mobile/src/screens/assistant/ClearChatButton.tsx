import { useTranslation } from 'react-i18next';
import { Dialog, IconButton } from '../../components';
import { useClearChat } from '../../hooks/queries/assistant';
import { useConfirmation } from '../../hooks/useConfirmation';

export function ClearChatButton() {
  const { t } = useTranslation('assistant');
  const clearChat = useClearChat();
  const confirmation = useConfirmation(() => clearChat.mutate());

  return (
    <>
      <IconButton icon="trash-outline" label={t('clear.confirm')} onPress={confirmation.open} />
      <Dialog
        {...confirmation.dialogProps}
        isDestructive
        title={t('clear.title')}
        message={t('clear.message')}
        confirmLabel={t('clear.confirm')}
      />
    </>
  );
}
