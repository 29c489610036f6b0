import type { CreateReportInput } from '@plotling/contract';
import { type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, TextField } from '..';
import { useCreateReport } from '../../hooks/queries/moderation';
import { showToast } from '../../utils/toasts';
import { ReasonField } from './ReasonField';

interface ReportFormProps {
  form: UseFormReturn<CreateReportInput, unknown>;
  onReported(): void;
}

export function ReportForm({ form, onReported }: ReportFormProps) {
  const { t } = useTranslation('moderation');
  const createReport = useCreateReport();

  const submitForm = form.handleSubmit((input) =>
    createReport.mutate(input, {
      onSuccess: ({ state }) => {
        showToast(t(state === 'open' ? 'report.done' : 'report.reviewed'));
        onReported();
      },
    }),
  );

  return (
    <>
      <ReasonField control={form.control} name="reason" />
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
