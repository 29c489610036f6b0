import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../services/api-error';
import { Notice } from './Notice';

/** The translated error of a mutation that sets `hasInlineError`. */
export function ErrorNotice({ error }: { error: Error | null }) {
  const { t } = useTranslation('errors');
  return error && <Notice tone="danger" message={t(getErrorCode(error))} />;
}
