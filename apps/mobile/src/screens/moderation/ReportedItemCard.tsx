import type { ModerationItem } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Avatar, CachedPhoto, Card, Tag, VideoPlayer } from '../../components';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { getPhotoStyle } from '../../components/community/photo-style';
import { styles as contentStyles } from '../../components/community/styles/Content.styles';
import { DecisionButtons } from './DecisionButtons';
import { styles } from './styles/ReportedItemCard.styles';
import { joinDetails } from '../../utils/details';
import { SuspendButton } from './SuspendButton';

export function ReportedItemCard({
  item,
  hasOpenReports,
}: {
  item: ModerationItem;
  hasOpenReports: boolean;
}) {
  const { t } = useTranslation(['moderation', 'community']);
  const name = item.author.displayName;

  return (
    <Card style={contentStyles.card}>
      <View style={styles.tags}>
        <Tag label={t(`targetTypes.${item.targetType}`)} />
        {item.hidden && <Tag tone="care" icon="eye-off-outline" label={t('actions.hide')} />}
        {item.isDeleted && <Tag tone="neutral" label={t('queue.deleted')} />}
      </View>
      {(item.contextTitle !== null || item.contextText !== null) && (
        <View style={styles.context}>
          {item.contextTitle !== null && (
            <AppText variant="captionStrong" color="secondary">
              {item.contextTitle}
            </AppText>
          )}
          {item.contextText !== null && (
            <AppText variant="caption" color="secondary" numberOfLines={6}>
              {item.contextText}
            </AppText>
          )}
        </View>
      )}
      <View style={contentStyles.row}>
        <Avatar user={item.author} />
        <AppText variant="bodyStrong" style={contentStyles.texts}>
          {name}
        </AppText>
      </View>
      {item.title !== null && <AppText variant="heading">{item.title}</AppText>}
      {item.text !== '' && <AppText selectable>{item.text}</AppText>}
      {item.video && !item.isDeleted && <VideoPlayer video={item.video} />}
      {item.photos.map((photo) => (
        <CachedPhoto
          key={photo.id}
          photo={photo}
          label={t('community:photoBy', { name })}
          contentFit="contain"
          style={getPhotoStyle(photo)}
        />
      ))}
      <View style={styles.reports}>
        {item.holdReason && (
          <View style={contentStyles.inline}>
            <Tag
              tone="danger"
              icon="funnel-outline"
              label={joinDetails(t('actions.hold'), t(`reasons.${item.holdReason}`))}
            />
          </View>
        )}
        {item.reports.map((report) => (
          <ReportRow key={report.id} report={report} />
        ))}
      </View>
      <DecisionButtons key={item.targetId} item={item} hasOpenReports={hasOpenReports} />
      {item.targetType !== 'answer' && (
        <SuspendButton key={`suspend:${item.author.id}`} user={item.author} />
      )}
    </Card>
  );
}

function ReportRow({ report }: { report: ModerationItem['reports'][number] }) {
  const { t } = useTranslation('moderation');
  const age = useRelativeTime(report.createdAt);

  return (
    <View style={styles.report}>
      <View style={contentStyles.footer}>
        <Tag tone="danger" icon="flag-outline" label={t(`reasons.${report.reason}`)} />
        <AppText variant="caption" color="secondary">
          {age}
        </AppText>
      </View>
      {report.note !== '' && <AppText variant="caption">{report.note}</AppText>}
      {report.originalText !== null && (
        <AppText variant="caption" color="secondary">
          {t('queue.originalText', { text: report.originalText })}
        </AppText>
      )}
    </View>
  );
}
