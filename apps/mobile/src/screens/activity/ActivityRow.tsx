import type { Activity } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Avatar, ListItem, Sprite, Tag } from '../../components';
import { spotImages } from '../../constants/art';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { joinDetails } from '../../utils/details';
import { styles } from '../../components/community/styles/Content.styles';
import { useActivityOpener } from './useActivityOpener';
import { useListingEventText } from '../../hooks/nearby/useListingEventText';

export function ActivityRow({ activity }: { activity: Activity }) {
  const { t } = useTranslation(['activity', 'moderation']);
  const openActivity = useActivityOpener();
  const subtitle = useSubtitle(activity);
  const age = useRelativeTime(activity.createdAt);
  const { kind, actor, excerpt, details } = activity;
  // Opening the list marks it read, so the tag reflects the state at that moment.
  const [wasUnread] = useState(!activity.isRead);

  // An assistant's answer is stored under the user who asked and reported it, not under an author.
  const isAnswerModeration =
    details.targetType === 'answer' && (kind === 'contentHidden' || kind === 'contentRestored');
  const title = isAnswerModeration
    ? t(`answerKinds.${kind}`)
    : t(`kinds.${kind}`, { name: actor?.displayName });

  return (
    <ListItem
      leading={actor ? <Avatar user={actor} /> : <Sprite source={spotImages.signpost} size={40} />}
      title={title}
      subtitle={subtitle}
      onPress={() => openActivity(activity)}
    >
      {excerpt !== '' && (
        <AppText variant="caption" numberOfLines={2}>
          {excerpt}
        </AppText>
      )}
      <View style={styles.footer}>
        <AppText variant="caption" color="secondary">
          {joinDetails(
            details.targetType && t(`moderation:targetTypes.${details.targetType}`),
            age,
          )}
        </AppText>
        {wasUnread && <Tag tone="danger" label={t('unread')} />}
      </View>
    </ListItem>
  );
}

function useSubtitle({ topicTitle, details }: Activity): string | undefined {
  const { t } = useTranslation(['activity', 'moderation', 'gardenPage']);
  const describeListingEvent = useListingEventText();

  if (details.reason) return t('reason', { reason: t(`moderation:reasons.${details.reason}`) });
  if (details.stars) return t('gardenPage:rating.stars', { count: details.stars });
  if (details.listingEvent) return describeListingEvent(details.listingEvent);
  return topicTitle ?? undefined;
}
