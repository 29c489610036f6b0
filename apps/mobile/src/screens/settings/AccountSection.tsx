import type { User } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Dialog, LinkRow, RowGroup } from '../../components';
import { useSignOutOtherDevices } from '../../hooks/queries/auth';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { SignOutDialog } from '../../components/settings/SignOutDialog';
import { showToast } from '../../utils/toasts';

export function AccountSection({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const signOutDialog = useDisclosure();
  const navigation = useAppNavigation();
  const signOutOthers = useSignOutOtherDevices();
  const othersConfirmation = useConfirmation(() =>
    signOutOthers.mutate(undefined, { onSuccess: () => showToast(t('otherDevices.done')) }),
  );

  return (
    <RowGroup
      icon="key-outline"
      title={t('account')}
      hint={t('signedInAs', { email: user.authId })}
    >
      <LinkRow label={t('email.title')} onPress={() => navigation.navigate('ChangeEmail')} />
      <LinkRow
        icon="phone-portrait-outline"
        label={t('otherDevices.action')}
        isLoading={signOutOthers.isPending}
        onPress={othersConfirmation.open}
      />
      <LinkRow
        isDestructive
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={signOutDialog.open}
      />
      <Dialog
        {...othersConfirmation.dialogProps}
        title={t('otherDevices.action')}
        message={t('otherDevices.message')}
        confirmLabel={t('otherDevices.action')}
      />
      <SignOutDialog isVisible={signOutDialog.isOpen} onClose={signOutDialog.close} />
    </RowGroup>
  );
}
