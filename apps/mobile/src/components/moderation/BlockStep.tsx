import type { Author } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { useBlockUser } from '../../hooks/queries/moderation';
import { ConfirmationStep, type ConfirmationStepProps } from './ConfirmationStep';

export type BlockableUser = Pick<Author, 'id' | 'displayName'>;

interface BlockStepProps extends Pick<ConfirmationStepProps, 'onSuccess' | 'onCancel'> {
  user: BlockableUser;
}

export function BlockStep({ user, ...stepProps }: BlockStepProps) {
  const { t } = useTranslation('moderation');
  const blockUser = useBlockUser(user.id);

  return (
    <ConfirmationStep
      {...stepProps}
      message={t('block.message', { name: user.displayName })}
      confirmLabel={t('block.confirm')}
      mutation={blockUser}
    />
  );
}
