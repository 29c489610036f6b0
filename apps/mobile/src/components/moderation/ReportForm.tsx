import type { CreateReportInput } from '@plotling/contract';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, ErrorNotice, Field, TextField } from '..';
import { useCreateReport } from '../../hooks/queries/moderation';
import { showToast } from '../../utils/toasts';
import { useReasonOptions } from '../../hooks/moderation/useReasonOptions';

interface ReportFormProps {
  form: UseFormReturn<CreateReportInput, unknown>;
  onReported(): void;
}

export function ReportForm({ form, onReported }: ReportFormProps) {
  const { t } = useTranslation('moderation');
  const reasonOptions = useReasonOptions();
  const createReport = useCreateReport();
  const reason = useController({ control: form.control, name: 'reason' });

  const submitForm = form.handleSubmit((input) =>
    createReport.mutate(input, {
      onSuccess: () => {
        showToast(t('report.done'));
        onReported();
      },
    }),
  );

  return (
    <>
      <Field label={t('report.reason')} error={reason.fieldState.error?.message}>
        <ChipGroup
          label={t('report.reason')}
          options={reasonOptions}
          value={reason.field.value}
          onChange={reason.field.onChange}
        />
      </Field>
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('report.note')}
        hint={t('report.hint')}
      />
      <ErrorNotice error={createReport.error} />
      <Button label={t('report.submit')} isLoading={createReport.isPending} onPress={submitForm} />
    </>
  );
}
