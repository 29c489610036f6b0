import { spotImages } from '../constants/art';
import type { Destination } from '../navigation/types';

/** From left to right; there is room for four. The last one is drawn as the main action. */
export const HOME_SHORTCUTS: Destination<number>[] = [
  { route: 'Film', icon: spotImages.film, labelKey: 'film:title' },
  { route: 'Assistant', icon: spotImages.speech, labelKey: 'assistant:shortcut' },
  { route: 'Diagnose', icon: spotImages.stethoscope, labelKey: 'diagnose:title' },
  { route: 'Scan', icon: spotImages.camera, labelKey: 'scan:title' },
];
