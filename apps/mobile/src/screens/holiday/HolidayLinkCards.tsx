import type { HolidayLink } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Card, Dialog, FactRow } from '../../components';
import { iconImages } from '../../constants/art';
import { useRevokeHolidayLink } from '../../hooks/queries/holiday';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useFormatters } from '../../hooks/useFormatters';
import { CompletedTasksCard } from './CompletedTasksCard';

export function HolidayLinkCards({ link }: { link: HolidayLink }) {
  const { t } = useTranslation('holiday');
  const navigation = useAppNavigation();
  const { shareLink } = useDeviceServices();
  const { formatDayAndMonth } = useFormatters();
  const { url, startsOn, endsOn, completedTasks } = link;

  return (
    <>
      <Card>
        <FactRow
          image={iconImages.sun}
          tone="care"
          label={t('dates.title')}
          value={t('dates.range', {
            start: formatDayAndMonth(startsOn),
            end: formatDayAndMonth(endsOn),
          })}
          detail={t('expiry')}
        />
        <Button icon="share-outline" label={t('share')} onPress={() => shareLink(url)} />
        <Button
          variant="outline"
          icon="calendar-outline"
          label={t('dates.change')}
          onPress={() => navigation.navigate('HolidayDates', { savedDates: { startsOn, endsOn } })}
        />
      </Card>
      <CompletedTasksCard tasks={completedTasks} />
      <RevokeButton />
    </>
  );
}

function RevokeButton() {
  const { t } = useTranslation('holiday');
  const revocation = useRevokeHolidayLink();
  const confirmation = useConfirmation(() => revocation.mutate());

  return (
    <>
      <Button
        variant="danger"
        icon="close-circle-outline"
        label={t('revoke.action')}
        isLoading={revocation.isPending}
        onPress={confirmation.open}
      />
      <Dialog
        {...confirmation.dialogProps}
        isDestructive
        title={t('revoke.title')}
        message={t('revoke.message')}
        confirmLabel={t('revoke.action')}
      />
    </>
  );
}
