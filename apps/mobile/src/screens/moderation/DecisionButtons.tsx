import type { ModerationItem } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components';
import { useSubmitDecision } from '../../hooks/queries/moderation';
import { styles } from '../../components/community/styles/Content.styles';
import { HideButton } from './HideButton';

export function DecisionButtons({
  item,
  hasOpenReports,
}: {
  item: ModerationItem;
  hasOpenReports: boolean;
}) {
  const { t } = useTranslation('moderation');
  const { mutate: submitDecision, isPending } = useSubmitDecision();
  const { targetType, targetId } = item;
  if (item.isDeleted && !hasOpenReports) return null;

  const restoreLabel = item.holdReason ? t('queue.allow') : t('queue.restore');

  return (
    <View style={styles.buttonRow}>
      <View style={styles.buttonCell}>
        <Button
          variant="outline"
          label={item.hidden ? restoreLabel : t('queue.dismiss')}
          isLoading={isPending}
          onPress={() => submitDecision({ targetType, targetId, action: 'restore' })}
        />
      </View>
      {hasOpenReports && (
        <View style={styles.buttonCell}>
          <HideButton target={item} label={item.hidden ? t('queue.keepHidden') : t('queue.hide')} />
        </View>
      )}
    </View>
  );
}
