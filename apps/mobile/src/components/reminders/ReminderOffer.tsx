import { useTranslation } from 'react-i18next';
import { spotImages } from '../../constants/art';
import { useNotificationPermission } from '../../hooks/queries/reminders';
import { useUser } from '../../hooks/queries/user';
import { usePreferencesStore } from '../../stores/preferences-store';
import { OfferCard } from '../agenda/OfferCard';

/** Explains reminders once, before the system's permission prompt. */
export function ReminderOffer() {
  const { t } = useTranslation('reminders');
  const { data: user } = useUser();
  const { permission, requestPermission } = useNotificationPermission();
  const { isReminderOfferDismissed, dismissReminderOffer } = usePreferencesStore();
  if (isReminderOfferDismissed || permission !== 'requestable' || !user?.remindersEnabled)
    return null;

  function acceptOffer() {
    dismissReminderOffer();
    requestPermission();
  }

  return (
    <OfferCard
      image={spotImages.bell}
      title={t('offer.title')}
      message={t('hint')}
      acceptLabel={t('offer.accept')}
      declineLabel={t('offer.decline')}
      onAccept={acceptOffer}
      onDecline={dismissReminderOffer}
    />
  );
}
