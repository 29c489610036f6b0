import { useWindowDimensions } from 'react-native';
import { typography } from '../../constants/theme';

/** The pixel font's average advance in Greek and Cyrillic, which are wider than Latin. */
const CHARACTER_WIDTH_EM = 0.72;

/** Whether a heading fits the window less `reservedWidth` without breaking inside a word. */
export function useFitsColumn(heading: string, reservedWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = typography.heading.fontSize * fontScale * CHARACTER_WIDTH_EM;
  return heading
    .split(/[ -]/)
    .every((word) => word.length * characterWidth <= width - reservedWidth);
}
