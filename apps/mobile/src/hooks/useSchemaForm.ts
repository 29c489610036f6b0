import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Mode } from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from '../locales/i18n';

function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    return issue.origin === 'string'
      ? i18n.t('validation.tooLong', { limit })
      : i18n.t('validation.tooLarge', { limit });
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'string'
      ? i18n.t('validation.required')
      : i18n.t('validation.tooSmall', { limit: Number(issue.minimum) });
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') {
    return i18n.t('validation.wholeNumber');
  }
  return issue.input === undefined ? i18n.t('validation.choose') : i18n.t('validation.invalid');
}

/** A form that is validated by one of the contract's schemas, with translated errors. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  mode: Mode = 'onChange',
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: translateIssue }),
    defaultValues,
    mode,
  });
}
