import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  guide: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  illustration: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    width: '100%',
    aspectRatio: 1.6,
    marginBottom: spacing.sm,
    paddingBottom: '9%',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.sky,
  },
  viewfinder: {
    position: 'absolute',
    top: '7%',
    bottom: '6%',
    left: '33%',
    width: '34%',
    padding: spacing.sm,
    borderRadius: radii.photo,
    borderWidth: 4,
    borderColor: colors.card,
    boxShadow: shadows.pixel,
  },
  recordingDot: {
    width: 14,
    height: 14,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  tipText: { flex: 1 },
});
