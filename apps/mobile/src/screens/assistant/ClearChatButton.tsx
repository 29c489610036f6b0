import { useTranslation } from 'react-i18next';
import { Dialog, IconButton } from '../../components';
import { useClearChat } from '../../hooks/queries/assistant';
import { useDisclosure } from '../../hooks/useDisclosure';

export function ClearChatButton() {
  const { t } = useTranslation('assistant');
  const dialog = useDisclosure();
  const clearChat = useClearChat();

  function confirmClearing() {
    dialog.close();
    clearChat.mutate();
  }

  return (
    <>
      <IconButton icon="trash-outline" label={t('clear.confirm')} onPress={dialog.open} />
      <Dialog
        isDestructive
        isVisible={dialog.isOpen}
        title={t('clear.title')}
        message={t('clear.message')}
        confirmLabel={t('clear.confirm')}
        onConfirm={confirmClearing}
        onCancel={dialog.close}
      />
    </>
  );
}
