import type { ForumTopic } from '@plotling/contract';
import { View } from 'react-native';
import { AppText, Card } from '../../components';
import { useDeleteTopic } from '../../hooks/queries/forum';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Byline } from '../../components/community/Byline';
import { HiddenNotice } from '../../components/community/HiddenNotice';
import { styles } from '../../components/community/styles/Content.styles';
import { ContentMenu } from '../../components/moderation/ContentMenu';
import { TopicPhotos } from './TopicPhotos';
import { TopicTag } from './TopicTag';

export function TopicCard({ topic }: { topic: ForumTopic }) {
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
      <TopicPhotos topic={topic} />
      <View style={styles.inline}>
        <TopicTag topic={topic} />
      </View>
    </Card>
  );
}
