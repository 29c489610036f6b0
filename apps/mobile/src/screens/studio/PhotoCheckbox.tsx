import { View } from 'react-native';
import { AppText, CachedPhoto, Touchable } from '../../components';
import { getPhotoKey, type DraftPhoto } from '../../utils/local-photo';
import { styles } from './styles/PhotoStep.styles';
import { usePhotoLabel } from './usePhotoLabel';
import type { ReelDraft } from './useReelDraft';

/** A grid tile whose badge shows the photo's position in the video. */
export function PhotoCheckbox({ photo, draft }: { photo: DraftPhoto; draft: ReelDraft }) {
  const getPhotoLabel = usePhotoLabel();
  const label = getPhotoLabel(photo);
  const index = draft.photos.map(getPhotoKey).indexOf(getPhotoKey(photo));
  const isSelected = index >= 0;
  const isDisabled = !isSelected && draft.freeSlotCount === 0;

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => (isSelected ? draft.deselectPhoto(photo) : draft.selectPhoto(photo))}
      style={[styles.tile, isSelected && styles.selectedTile, isDisabled && styles.disabledTile]}
    >
      <CachedPhoto photo={photo} size="thumbnail" label={label} style={styles.photo} />
      <View style={[styles.badge, isSelected && styles.selectedBadge]}>
        {isSelected && (
          <AppText variant="captionStrong" color="inverse">
            {index + 1}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
