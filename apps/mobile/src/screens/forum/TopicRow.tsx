import type { ForumTopic } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CachedPhoto, Card, Icon, Touchable } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { joinDetails } from '../../utils/details';
import { HiddenNotice } from '../../components/community/HiddenNotice';
import { styles } from '../../components/community/styles/Content.styles';
import { TopicTag } from './TopicTag';

export function TopicRow({ topic }: { topic: ForumTopic }) {
  const { t } = useTranslation(['forum', 'community', 'moderation']);
  const navigation = useAppNavigation();
  const age = useRelativeTime(topic.lastActiveAt);
  const { matchingReply } = topic;
  const name = topic.author.displayName;

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Topic', { topicId: topic.id, replyId: matchingReply?.id })
      }
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{topic.title}</AppText>
            <AppText variant="caption" numberOfLines={2}>
              {matchingReply
                ? joinDetails(t('moderation:targetTypes.reply'), matchingReply.excerpt)
                : topic.body}
            </AppText>
            <AppText variant="caption" color="secondary">
              {joinDetails(name, age)}
            </AppText>
          </View>
          {topic.photo && (
            <CachedPhoto
              photo={topic.photo}
              size="thumbnail"
              label={t('community:photoBy', { name })}
              style={styles.thumbnail}
            />
          )}
        </View>
        {topic.hidden && <HiddenNotice />}
        <View style={styles.footer}>
          <TopicTag topic={topic} />
          <View style={styles.inline}>
            <Icon name="chatbubbles-outline" size={18} color="primary" />
            <AppText variant="captionStrong" color="primary">
              {t('replyCount', { count: topic.replyCount })}
            </AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}
