import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  day: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  forecast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.sm,
    paddingBottom: spacing.sm,
    pointerEvents: 'none',
  },
  zone: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  zoneName: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
  },
  text: { flexShrink: 1 },
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
