import { updateUserSchema } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { QueryPage } from '../../components';
import { useUpdateUser, useUser } from '../../hooks/queries/user';
import { NameEditor } from './NameEditor';

export function DisplayNameScreen() {
  const { t } = useTranslation('settings');
  const userQuery = useUser();
  const updateUser = useUpdateUser();

  return (
    <QueryPage title={t('displayName')} query={userQuery}>
      {(user) => (
        <NameEditor
          label={t('displayName')}
          hint={t('displayNameHint')}
          nameSchema={updateUserSchema.shape.displayName.unwrap()}
          savedName={user.displayName}
          isSaving={updateUser.isPending}
          onSave={(displayName, callbacks) => updateUser.mutate({ displayName }, callbacks)}
        />
      )}
    </QueryPage>
  );
}
