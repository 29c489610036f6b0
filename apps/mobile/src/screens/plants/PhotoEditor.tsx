import type { Photo } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField, Dialog, IconButton } from '../../components';
import { useRemovePlantPhoto, useUpdateCaptureTime } from '../../hooks/queries/plant-photos';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useGardenToday } from '../../hooks/useGardenToday';
import { getCalendarDate, parseCalendarDate } from '../../utils/dates';
import { styles } from './styles/PhotoEditor.styles';

interface PhotoEditorProps {
  plantId: string;
  photo: Photo;
  onEdit(photoId: string): void;
}

/** Changes a photo's capture date, or removes it from the plant. */
export function PhotoEditor({ plantId, photo, onEdit }: PhotoEditorProps) {
  const { t } = useTranslation('plants');
  const today = useGardenToday();
  const updateCaptureTime = useUpdateCaptureTime();
  const removePhoto = useRemovePlantPhoto(plantId);
  const confirmation = useConfirmation(() => removePhoto.mutate(photo.id));

  function changeCaptureDate(date: string) {
    onEdit(photo.id);
    updateCaptureTime.mutate({ id: photo.id, takenAt: parseCalendarDate(date).toISOString() });
  }

  return (
    <View style={styles.row}>
      <View style={styles.date}>
        <DateField
          label={t('photos.takenOn')}
          value={photo.hasCaptureDate ? getCalendarDate(new Date(photo.takenAt)) : null}
          initialDate={today}
          maxDate={today}
          onChange={changeCaptureDate}
        />
      </View>
      <View style={styles.removal}>
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('photos.remove')}
          isDisabled={removePhoto.isPending}
          onPress={confirmation.open}
        />
      </View>
      <Dialog
        {...confirmation.dialogProps}
        isDestructive
        title={t('photos.removeTitle')}
        message={t('photos.removeMessage')}
        confirmLabel={t('photos.remove')}
      />
    </View>
  );
}
