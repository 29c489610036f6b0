import { LIMITS, type ForumReply } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Page, QueryPage } from '../../components';
import { useCreateReply, useDeleteReply, useReplies, useTopic } from '../../hooks/queries/forum';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CommunityComposer } from '../../components/community/CommunityComposer';
import { EmptyThread } from '../../components/community/EmptyThread';
import { MessageCard } from '../../components/community/MessageCard';
import { SectionHeading } from '../../components/community/SectionHeading';
import { SuggestionSection } from './SuggestionSection';
import { TopicCard } from './TopicCard';
import { AnchoredList } from '../../components/community/AnchoredList';

export function TopicScreen({ route }: StaticScreenProps<{ topicId: string; replyId?: string }>) {
  const { t } = useTranslation(['forum', 'activity']);
  const navigation = useAppNavigation();
  const { topicId, replyId } = route.params;
  const topicQuery = useTopic(topicId);
  const repliesQuery = useReplies(topicId, replyId);
  const createReply = useCreateReply(topicId);
  const listRef = useRef<FlashListRef<ForumReply>>(null);

  return (
    <QueryPage title={t('title')} query={topicQuery}>
      {(topic) => (
        <Page
          isScrollable={false}
          header={<Header title={t('title')} onBack={navigation.goBack} />}
          footer={
            <CommunityComposer
              draftKey={`topic:${topicId}`}
              label={t('writeReply')}
              maxLength={LIMITS.bodyLength}
              onSend={(message) =>
                createReply.mutateAsync(message, {
                  onSuccess: ({ id }) => repliesQuery.setAnchorId(id),
                })
              }
            />
          }
        >
          <AnchoredList
            listRef={listRef}
            query={repliesQuery}
            skippedItemsLabel={t('activity:showOlder')}
            renderItem={({ item }) => <ReplyCard reply={item} />}
            emptyState={<EmptyThread />}
            header={
              <>
                <TopicCard topic={topic} />
                {topic.category === 'identification' && <SuggestionSection topic={topic} />}
                <SectionHeading>{t('replyCount', { count: topic.replyCount })}</SectionHeading>
              </>
            }
          />
        </Page>
      )}
    </QueryPage>
  );
}

function ReplyCard({ reply }: { reply: ForumReply }) {
  const { t } = useTranslation('forum');
  const deleteReply = useDeleteReply(reply.id);
  return (
    <MessageCard
      type="reply"
      message={reply}
      text={reply.speciesName ? t('suggestions.reply', { name: reply.body }) : reply.body}
      isEditable={!reply.speciesName}
      deletion={deleteReply}
    />
  );
}
