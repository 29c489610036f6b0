import { spotImages } from '../constants/art';
import type { Destination } from '../navigation/types';

/** From left to right; there is room for four. The last one is drawn as the main action. */
export const HOME_SHORTCUTS: Destination<number>[] = [
  { route: 'SpeciesSearch', icon: spotImages.magnifier, labelKey: 'plants:shortcut' },
  { route: 'Film', icon: spotImages.film, labelKey: 'film:title' },
  { route: 'Diagnose', icon: spotImages.stethoscope, labelKey: 'diagnose:title' },
  { route: 'Scan', icon: spotImages.camera, labelKey: 'scan:title' },
];
