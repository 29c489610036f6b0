import type { ModerationAction } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Tag } from '../../components';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { joinDetails } from '../../utils/details';
import { styles } from '../../components/community/styles/Content.styles';
import { HideButton } from './HideButton';

export function ModerationActionCard({ entry }: { entry: ModerationAction }) {
  const { t } = useTranslation('moderation');
  const age = useRelativeTime(entry.createdAt);
  const { action, reason, moderator } = entry;

  return (
    <Card style={styles.card}>
      <View style={styles.inline}>
        <Tag
          tone={action === 'restore' || action === 'reinstate' ? 'leaf' : 'danger'}
          label={joinDetails(t(`actions.${action}`), reason && t(`reasons.${reason}`))}
        />
      </View>
      <View>
        <AppText variant="bodyStrong">
          {joinDetails(t(`targetTypes.${entry.targetType}`), entry.author.displayName)}
        </AppText>
        {entry.excerpt !== '' && <AppText variant="caption">{entry.excerpt}</AppText>}
      </View>
      <AppText variant="caption" color="secondary">
        {joinDetails(moderator && t('queue.decidedBy', { name: moderator.displayName }), age)}
      </AppText>
      {action === 'restore' && entry.isLatest && (
        <HideButton key={entry.id} target={entry} label={t('queue.hide')} />
      )}
    </Card>
  );
}
