import type { AnswerContent } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, LinkRow, RowGroup } from '../../components';
import { GuideLinksCard } from '../../components/guides/GuideLinksCard';
import { useTopics } from '../../hooks/queries/forum';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const MAX_TOPICS = 3;

/** Where to go from an answer: its guides, Diagnose or the forum. */
export function AnswerLinks({ answer }: { answer: AnswerContent }) {
  const { t } = useTranslation(['assistant', 'diagnose', 'guides']);
  const navigation = useAppNavigation();
  const { guideIds = [], diagnosis, forumPrompt } = answer;

  return (
    <>
      {guideIds.length > 0 && <GuideLinksCard title={t('guides:related')} guideIds={guideIds} />}
      {diagnosis && (
        <Button
          variant="outline"
          icon="camera-outline"
          label={t('diagnose:title')}
          onPress={() =>
            navigation.navigate('Diagnose', { plantId: diagnosis.plantId ?? undefined })
          }
        />
      )}
      {forumPrompt && (
        <>
          {forumPrompt.query !== '' && <MatchingTopics query={forumPrompt.query} />}
          <Button
            variant="outline"
            icon="chatbubbles-outline"
            label={t('askGardeners')}
            onPress={() => navigation.navigate('NewTopic', { question: forumPrompt.question })}
          />
        </>
      )}
    </>
  );
}

function MatchingTopics({ query }: { query: string }) {
  const { t } = useTranslation('assistant');
  const navigation = useAppNavigation();
  const topics = useTopics({ q: query }).items.slice(0, MAX_TOPICS);
  if (topics.length === 0) return null;

  return (
    <RowGroup icon="chatbubbles-outline" title={t('forumTopics')}>
      {topics.map(({ id, title }) => (
        <LinkRow
          key={id}
          label={title}
          onPress={() => navigation.navigate('Topic', { topicId: id })}
        />
      ))}
    </RowGroup>
  );
}
