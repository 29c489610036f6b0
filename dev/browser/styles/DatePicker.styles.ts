import { colors, fonts, radii, spacing, typography } from '@plotling/mobile/src/constants/theme';
import type { CSSProperties } from 'react';

export const inputStyle: CSSProperties = {
  padding: spacing.cardGap,
  border: `1px solid ${colors.controlBorder}`,
  borderRadius: radii.input,
  fontFamily: fonts.regular,
  fontSize: typography.body.fontSize,
  color: colors.text,
};
