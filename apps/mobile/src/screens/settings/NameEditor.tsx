import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, DiscardDialog, Header, Page, TextField } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';

interface NameEditorProps {
  label: string;
  hint: string;
  nameSchema: z.ZodString;
  savedName: string;
  isSaving: boolean;
  onSave(name: string, callbacks: { onSuccess(): void }): void;
}

export function NameEditor({
  label,
  hint,
  nameSchema,
  savedName,
  isSaving,
  onSave,
}: NameEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, formState, handleSubmit } = useSchemaForm(z.object({ name: nameSchema }), {
    name: savedName,
  });
  const guard = useDiscardGuard(formState.isDirty);

  function closeEditor() {
    guard.allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit(({ name }) => onSave(name, { onSuccess: closeEditor }));

  return (
    <Page
      header={<Header title={label} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('actions.save')}
          isDisabled={!formState.isDirty}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label={label}
        hint={hint}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <DiscardDialog guard={guard} isSaving={isSaving} />
    </Page>
  );
}
