import type { Suspension } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '..';

export function SuspensionNotice({ suspension: { reason, note } }: { suspension: Suspension }) {
  const { t } = useTranslation(['activity', 'moderation', 'errors']);
  const lines = [
    t('reason', { reason: t(`moderation:reasons.${reason}`) }),
    note,
    t('errors:accountSuspended'),
  ];

  return (
    <Notice
      tone="danger"
      icon="ban-outline"
      title={t('kinds.suspended')}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
