import type { ModerationItem, ReportReason } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, OptionSheet } from '../../components';
import { useSubmitDecision } from '../../hooks/queries/moderation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { styles } from '../../components/community/styles/Content.styles';
import { useReasonOptions } from '../../hooks/moderation/useReasonOptions';

export function DecisionButtons({
  item,
  hasOpenReports,
}: {
  item: ModerationItem;
  hasOpenReports: boolean;
}) {
  const { t } = useTranslation('moderation');
  const { mutate: submitDecision, isPending, variables } = useSubmitDecision();
  const reasonOptions = useReasonOptions();
  const reasonSheet = useDisclosure();
  const target = { targetType: item.targetType, targetId: item.targetId };
  const pendingAction = isPending ? variables.action : null;
  if (item.isDeleted && !hasOpenReports) return null;

  return (
    <View style={styles.buttonRow}>
      <View style={styles.buttonCell}>
        <Button
          variant="outline"
          label={item.hidden ? t('queue.restore') : t('queue.dismiss')}
          isLoading={pendingAction === 'restore'}
          onPress={() => submitDecision({ ...target, action: 'restore' })}
        />
      </View>
      {hasOpenReports && (
        <View style={styles.buttonCell}>
          <Button
            variant="danger"
            label={item.hidden ? t('queue.keepHidden') : t('queue.hide')}
            isLoading={pendingAction === 'hide'}
            onPress={reasonSheet.open}
          />
        </View>
      )}
      <OptionSheet<ReportReason>
        isVisible={reasonSheet.isOpen}
        label={t('report.reason')}
        options={reasonOptions}
        value={undefined}
        onChange={(reason) => submitDecision({ ...target, action: 'hide', reason })}
        onClose={reasonSheet.close}
      />
    </View>
  );
}
