import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

const THUMBNAIL_SIZE = 66;
const THUMBNAIL_GAP = spacing.xs;
export const THUMBNAIL_STRIDE = THUMBNAIL_SIZE + THUMBNAIL_GAP;

export const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  stripContent: { gap: THUMBNAIL_GAP, paddingHorizontal: spacing.gutter },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    padding: spacing.xxs,
    borderRadius: radii.photo,
    borderWidth: 3,
    borderColor: colors.transparent,
  },
  activeThumbnail: { borderColor: colors.primary },
  thumbnailPhoto: { flex: 1, borderRadius: radii.button },
  preview: {
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  previewPhoto: { width: '100%', aspectRatio: 5 / 4 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
  },
  caption: { flex: 1 },
});
