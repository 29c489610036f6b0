import { newEmailSchema } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Header, Page, TextField } from '../../components';
import { useRequestEmailCode } from '../../hooks/queries/auth';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function ChangeEmailScreen() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const requestCode = useRequestEmailCode();
  // An address is invalid until it is complete, so typing shows no error.
  const { control, handleSubmit } = useSchemaForm(newEmailSchema, { email: '' }, 'onSubmit');

  const submitForm = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: (receipt) => navigation.navigate('ConfirmEmail', receipt),
    }),
  );

  return (
    <Page
      header={<Header title={t('email.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('email.sendCode')}
          isLoading={requestCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <TextField
        control={control}
        name="email"
        label={t('email.label')}
        hint={t('email.hint')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </Page>
  );
}
