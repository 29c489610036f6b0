import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  CachedPhoto,
  Card,
  Icon,
  PhotoSourceButtons,
  Sheet,
  Touchable,
} from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { LocalPhoto } from '../../utils/local-photo';
import { styles } from './styles/PhotoStripCard.styles';

/** The recognizer cannot tell which organ a photo shows, so views are requested in this order. */
const EXTRA_VIEWS = ['closeUp', 'wholePlant'] as const;
const VIEW_ICONS = { closeUp: 'flower-outline', wholePlant: 'scan-outline' } as const;

interface PhotoStripCardProps {
  photos: LocalPhoto[];
  isMainAction: boolean;
  onAddPhoto(photo: LocalPhoto): void;
}

/** A scan's photos, and the request for its next view. */
export function PhotoStripCard({ photos, isMainAction, onAddPhoto }: PhotoStripCardProps) {
  const { t } = useTranslation(['scan', 'plants']);
  const sheet = useDisclosure();
  const picker = usePhotoPicker(onAddPhoto);
  const nextView = EXTRA_VIEWS[photos.length - 1];
  const slots = [
    { label: t('photo'), icon: 'camera-outline' as const },
    ...EXTRA_VIEWS.map((view) => ({ label: t(`views.${view}.label`), icon: VIEW_ICONS[view] })),
  ].map((slot, index) => ({ ...slot, photo: photos[index] }));

  return (
    <Card style={styles.card}>
      <View style={styles.strip}>
        {slots.map(({ label, icon, photo }, index) => (
          <View key={icon} style={styles.slot}>
            {photo ? (
              <CachedPhoto photo={photo} label={label} style={styles.tile} />
            ) : (
              <Touchable
                aria-label={label}
                disabled={index > photos.length}
                onPress={sheet.open}
                style={[styles.tile, styles.emptyTile, index === photos.length && styles.nextTile]}
              >
                <Icon name={icon} size={28} color="secondary" />
              </Touchable>
            )}
            <AppText aria-hidden variant="label" color="secondary" isCentered>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {nextView && (
        <>
          <AppText variant="caption">{t(`views.${nextView}.request`)}</AppText>
          <Button
            variant={isMainAction ? 'primary' : 'outline'}
            icon="camera"
            label={t('plants:photos.add')}
            onPress={sheet.open}
          />
          <Sheet
            isVisible={sheet.isOpen}
            title={t(`views.${nextView}.label`)}
            onClose={sheet.close}
          >
            <PhotoSourceButtons picker={picker} />
          </Sheet>
        </>
      )}
    </Card>
  );
}
