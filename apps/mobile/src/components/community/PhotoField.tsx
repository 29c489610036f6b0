import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CachedPhoto,
  Field,
  Icon,
  PhotoSourceButtons,
  Sheet,
  Touchable,
  type FieldProps,
} from '..';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { getPhotoKey, type DraftPhoto } from '../../utils/local-photo';
import { PlantPhotoPicker } from './PlantPhotoPicker';
import { styles } from './styles/PhotoField.styles';

interface PhotoFieldProps extends FieldProps {
  photos: DraftPhoto[];
  maxCount: number;
  onChange(photos: DraftPhoto[]): void;
}

/** Collects photos from the camera, the library or the user's plants. */
export function PhotoField({ photos, maxCount, onChange, ...fieldProps }: PhotoFieldProps) {
  const { t } = useTranslation('plants');
  const sheet = useDisclosure();

  function addPhoto(photo: DraftPhoto) {
    sheet.close();
    if (!photos.map(getPhotoKey).includes(getPhotoKey(photo))) onChange([...photos, photo]);
  }

  const picker = usePhotoPicker(addPhoto);

  return (
    <Field {...fieldProps}>
      <View style={styles.grid}>
        {photos.map((photo) => (
          <View key={getPhotoKey(photo)}>
            <CachedPhoto
              photo={photo}
              size="thumbnail"
              label={fieldProps.label}
              style={styles.tile}
            />
            <Touchable
              aria-label={t('photos.remove')}
              onPress={() => onChange(photos.filter((other) => other !== photo))}
              style={styles.removeButton}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size={16} color="inverse" />
              </View>
            </Touchable>
          </View>
        ))}
        {photos.length < maxCount && (
          <Touchable
            aria-label={t('photos.add')}
            onPress={sheet.open}
            style={[styles.tile, styles.addButton]}
          >
            <Icon name="camera-outline" size={28} color="primary" />
          </Touchable>
        )}
      </View>
      <Sheet isVisible={sheet.isOpen} title={t('photos.add')} onClose={sheet.close}>
        <PhotoSourceButtons picker={picker} />
        <PlantPhotoPicker onPicked={addPhoto} />
      </Sheet>
    </Field>
  );
}
