import type { MediaPicker } from '../hooks/useMediaPicker';
import { MediaSourceButtons } from './MediaSourceButtons';

/** Camera and library buttons for a `usePhotoPicker`. */
export function PhotoSourceButtons({ picker }: { picker: MediaPicker }) {
  return <MediaSourceButtons mediaType="photo" picker={picker} />;
}
