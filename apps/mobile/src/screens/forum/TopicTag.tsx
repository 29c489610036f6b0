import type { ForumTopic } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components';

export function TopicTag({ topic: { category, isIdentified } }: { topic: ForumTopic }) {
  const { t } = useTranslation('forum');

  if (isIdentified) return <Tag label={t('suggestions.identified')} />;
  return (
    <Tag
      tone={category === 'identification' ? 'care' : 'leaf'}
      label={t(`categories.${category}`)}
    />
  );
}
