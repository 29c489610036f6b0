import { getHourAtOffset } from '../utils/dates';
import { selectSky, type Sky } from '../utils/sky';
import { useHome } from './queries/home';
import { useGardenToday } from './useGardenToday';
import { useNow } from './useNow';

/** The sky over the user's garden now. */
export function useSky(): Sky {
  const nowMs = useNow();
  const today = useGardenToday();
  const { data: home } = useHome();
  if (!home) return selectSky(new Date(nowMs).getHours(), null);

  const weather = home.weather?.date === today ? home.weather : null;
  return selectSky(getHourAtOffset(nowMs, home.utcOffsetMinutes), weather);
}
