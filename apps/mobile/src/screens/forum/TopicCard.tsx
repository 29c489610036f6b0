import type { ForumTopic } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CachedPhoto, Card, Tag } from '../../components';
import { useDeleteTopic } from '../../hooks/queries/forum';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Byline } from '../../components/community/Byline';
import { HiddenNotice } from '../../components/community/HiddenNotice';
import { getPhotoStyle } from '../../components/community/photo-style';
import { styles } from '../../components/community/styles/Content.styles';
import { ContentMenu } from '../../components/moderation/ContentMenu';

export function TopicCard({ topic }: { topic: ForumTopic }) {
  const { t } = useTranslation(['forum', 'community']);
  const navigation = useAppNavigation();
  const deleteTopic = useDeleteTopic(topic.id);

  return (
    <Card style={styles.card}>
      <Byline content={topic}>
        <ContentMenu
          targetType="topic"
          targetId={topic.id}
          author={topic.author}
          deletion={deleteTopic}
          onEdit={() => navigation.navigate('EditTopic', { topicId: topic.id })}
          onRemoved={navigation.goBack}
        />
      </Byline>
      {topic.hidden && <HiddenNotice />}
      <AppText role="heading" variant="heading">
        {topic.title}
      </AppText>
      <AppText selectable>{topic.body}</AppText>
      {topic.photo && (
        <CachedPhoto
          photo={topic.photo}
          label={t('community:photoBy', { name: topic.author.displayName })}
          style={getPhotoStyle(topic.photo)}
        />
      )}
      <View style={styles.inline}>
        <Tag label={t(`categories.${topic.category}`)} />
      </View>
    </Card>
  );
}
