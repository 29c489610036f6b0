import type { Season } from '@plotling/contract';
import { useHome } from './queries/home';

/** The season that the pixel garden shows. */
export function useGardenSeason(): Season {
  return useHome().data?.scenerySeason ?? 'summer';
}
