import { useTranslation } from 'react-i18next';
import { IconButton, Sheet } from '..';
import { useDisclosure } from '../../hooks/useDisclosure';
import { BlockStep, type BlockableUser } from './BlockStep';

/** For a user who appears without content, and so without a `ContentMenu`. */
export function BlockButton({ user }: { user: BlockableUser }) {
  const { t } = useTranslation('moderation');
  const sheet = useDisclosure();

  return (
    <>
      <IconButton
        icon="ban-outline"
        color="secondary"
        label={t('menu.block', { name: user.displayName })}
        onPress={sheet.open}
      />
      <Sheet isVisible={sheet.isOpen} title={t('block.title')} onClose={sheet.close}>
        <BlockStep user={user} onSuccess={sheet.close} onCancel={sheet.close} />
      </Sheet>
    </>
  );
}
