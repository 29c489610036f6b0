import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  scrim: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.gutter },
  panel: { width: '100%', maxWidth: 520, maxHeight: '88%' },
  // The second tap of a double tap must not repeat the action.
  closingPanel: { pointerEvents: 'none' },
});
