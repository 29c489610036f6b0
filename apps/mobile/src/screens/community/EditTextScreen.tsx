import { replyInputSchema, updateCommentSchema } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '../../components';
import { useUpdateText, type EditableType } from '../../hooks/queries/text-edits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormPage } from '../../components/community/FormPage';

const TEXT_SCHEMAS = {
  comment: updateCommentSchema,
  reply: z.object({ text: replyInputSchema.shape.body }),
};

type EditTextParams = {
  type: EditableType;
  id: string;
  text: string;
};

export function EditTextScreen({ route }: StaticScreenProps<EditTextParams>) {
  const { t } = useTranslation(['community', 'common', 'moderation']);
  const { type, id, text } = route.params;
  const updateText = useUpdateText(type, id);
  const { control, formState, handleSubmit } = useSchemaForm(TEXT_SCHEMAS[type], { text });
  const guard = useDiscardGuard(formState.isDirty);

  return (
    <FormPage
      title={t('moderation:menu.edit')}
      submitLabel={t('common:actions.save')}
      isSubmitting={updateText.isPending}
      guard={guard}
      onSubmit={handleSubmit((values) =>
        updateText.mutate(values.text, { onSuccess: guard.leaveScreen }),
      )}
    >
      <TextField multiline autoFocus control={control} name="text" label={t('text')} />
    </FormPage>
  );
}
