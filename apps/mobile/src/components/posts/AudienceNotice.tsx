import type { Audience, Garden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '..';
import { listNewAudiences } from '../../utils/audience';

/** Says what saving `audience` makes visible. */
export function AudienceNotice({ garden, audience }: { garden: Garden; audience?: Audience }) {
  const { t } = useTranslation('community');
  const sentences = listNewAudiences(garden, audience ?? garden).map((name) =>
    t(`audience.reveals.${name}`),
  );
  if (sentences.length === 0) return null;
  return <Notice tone="care" icon="eye-outline" message={sentences.join(' ')} />;
}
