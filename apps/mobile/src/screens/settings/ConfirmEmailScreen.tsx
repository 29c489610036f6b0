import { confirmEmailSchema, type EmailCodeReceipt } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, Page, TextField } from '../../components';
import { useConfirmEmail, useRequestEmailCode } from '../../hooks/queries/auth';
import { useUser } from '../../hooks/queries/user';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getErrorCode } from '../../services/api-error';
import { showToast } from '../../utils/toasts';

const codeFormSchema = confirmEmailSchema.pick({ code: true });

export function ConfirmEmailScreen({ route }: StaticScreenProps<EmailCodeReceipt>) {
  const { codeId, email } = route.params;
  const { t } = useTranslation(['settings', 'errors']);
  const navigation = useAppNavigation();
  const requestCode = useRequestEmailCode();
  const confirmEmail = useConfirmEmail();
  const { control, handleSubmit, reset, setError } = useSchemaForm(codeFormSchema, { code: '' });
  const isChanged = useUser().data?.authId === email;

  // The account's address also shows a change whose reply was lost.
  useEffect(() => {
    if (!isChanged) return;
    showToast(t('email.done'));
    navigation.popTo('Settings');
  }, [isChanged, navigation, t]);

  const submitForm = handleSubmit(({ code }) =>
    confirmEmail.mutate(
      { codeId, code },
      { onError: (error) => setError('code', { message: t(`errors:${getErrorCode(error)}`) }) },
    ),
  );

  function requestNewCode() {
    requestCode.mutate(email, {
      onSuccess: (receipt) => {
        navigation.setParams(receipt);
        reset();
        showToast(t('email.codeTitle'));
      },
    });
  }

  return (
    <Page
      header={<Header title={t('email.codeTitle')} onBack={navigation.goBack} />}
      footer={
        <Button label={t('email.title')} isLoading={confirmEmail.isPending} onPress={submitForm} />
      }
    >
      <TextField
        control={control}
        name="code"
        label={t('email.codeLabel')}
        hint={t('email.codeIntro', { email })}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="plain"
        label={t('email.requestNewCode')}
        isLoading={requestCode.isPending}
        onPress={requestNewCode}
      />
    </Page>
  );
}
