import { addDays, type Sowing, type SowingPeriod } from '@plotling/contract';
import { getColdPeriod, type Winter } from './frost-dates.rules';

/** On a clear night, seedlings freeze while the air above them is still this warm. */
const GROUND_FROST_AIR_C = 2;

/** The periods around `winter`, spring's first. Empty without frost dates to count from. */
export function listSowingPeriods(sowing: Sowing, winter: Winter | null): SowingPeriod[] {
  if (!winter?.frost) return [];
  const { firstOn, lastOn, safeLastOn } = winter.frost;
  const safeOn = getColdPeriod(winter, GROUND_FROST_AIR_C)?.endsOn ?? safeLastOn;
  const springOn = sowing.season === 'warm' ? safeOn : lastOn;
  // For sets, cloves and tubers, a sheet's outdoor sowing is a planting.
  const isSeed = sowing.material === 'seed';
  const candidates = [
    ['sowIndoors', springOn, sowing.sowIndoors],
    ['sowOutdoors', springOn, isSeed && sowing.sowOutdoors],
    ['plantOut', springOn, sowing.plantOut ?? (!isSeed && sowing.sowOutdoors)],
    ['sowOutdoors', firstOn, isSeed && sowing.autumnSowOutdoors],
    ['plantOut', firstOn, sowing.autumnPlantOut ?? (!isSeed && sowing.autumnSowOutdoors)],
  ] as const;

  return candidates.flatMap(([action, frostOn, weeks]) =>
    weeks
      ? { action, fromOn: addDays(frostOn, weeks.from * 7), toOn: addDays(frostOn, weeks.to * 7) }
      : [],
  );
}
