import type { User } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { SignOutDialog } from '../../components/settings/SignOutDialog';

export function AccountSection({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const signOutDialog = useDisclosure();

  return (
    <RowGroup
      icon="key-outline"
      title={t('account')}
      hint={t('signedInAs', { email: user.authId })}
    >
      <LinkRow
        isDestructive
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={signOutDialog.open}
      />
      <SignOutDialog isVisible={signOutDialog.isOpen} onClose={signOutDialog.close} />
    </RowGroup>
  );
}
