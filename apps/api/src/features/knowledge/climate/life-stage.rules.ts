import {
  addDays,
  getEarlierDate,
  getLaterDate,
  listWindowMonths,
  type CareSheet,
  type Exposure,
  type LifeStage,
  type PlantCareSettings,
} from '@plotling/contract';
import type { GardenSite } from './climate.rules';
import { findNearestWinter, findNextWinter } from './frost-dates.rules';
import {
  findWindowPeriods,
  getGardenWindows,
  isInWindows,
  type GardenWindows,
  type WindowPeriod,
  type WindowTopic,
} from './garden-windows.rules';
import { createSiteCache } from './site-cache';

export interface GardenPlant {
  careSheet: CareSheet | undefined;
  exposure: Exposure;
  addedOn: string;
  plantedOn: string | null;
  /** The exposure to return to, while the plant is indoors or in storage for the winter. */
  summerExposure?: Exposure | null;
  careSettings?: PlantCareSettings;
}

export interface CropEnd {
  /** The last day on which it counts as growing. */
  endsOn: string;
  /** True if `endsOn` is the estimated first frost, and not the end of its harvest or flowering. */
  isEndedByFrost: boolean;
}

/** A crop that matures this long after its window still counts for that window. */
const LATE_MATURITY_DAYS = 14;
const MIN_PICKING_DAYS = 21;
const DAYS_FROM_HARVEST_TO_END = 7;
/** A tender crop whose harvest ends this close to the first frost stands until that frost. */
const MAX_DAYS_UNTIL_FROST = 50;
/** Where the coldest night is milder than this, a killing frost has no usual date. */
const RELIABLE_FROST_C = -3;
/** An unheated greenhouse or a roof keeps off the first frosts. */
const COVER_DELAY_DAYS = 14;
/** Leaves fall after the first frost, and buds break before the last. */
const LEAF_FALL_DAYS = 14;
const BUD_BREAK_DAYS = 21;

const getCachedCropEnd = createSiteCache<CropEnd | null>();

export function getLifeStage(plant: GardenPlant, site: GardenSite, date: string): LifeStage {
  if (plant.plantedOn && plant.plantedOn > date) return 'planned';
  const cropEnd = findCropEnd(plant, site);
  if (cropEnd && date > cropEnd.endsOn) return 'finished';
  const isDormant =
    isStored(plant) || isInDormancyWindow(plant, site, date) || isInWinterRest(plant, site, date);
  return isDormant ? 'dormant' : 'growing';
}

/** False while the plant gets no water at all. A pot in its ordinary winter rest still needs some. */
export function canNeedWater(plant: GardenPlant, site: GardenSite, date: string): boolean {
  if (plant.careSheet?.needsWatering === false || isStored(plant)) return false;
  const stage = getLifeStage(plant, site, date);
  if (stage !== 'dormant') return stage === 'growing';
  return !(plant.careSheet?.dormancy?.isKeptDry && isInDormancyWindow(plant, site, date));
}

/** Whether its tubers are lifted and in storage. */
export function isStored({ careSheet, summerExposure }: GardenPlant): boolean {
  return Boolean(summerExposure) && careSheet?.overwintering === 'liftAndStore';
}

/** The gardener's own months for the plant, or else its sheet's in this garden. */
export function getPlantWindows(
  plant: GardenPlant,
  topic: WindowTopic,
  site: GardenSite,
): GardenWindows {
  const ownMonths: Partial<Record<WindowTopic, GardenWindows['months']>> | undefined =
    plant.careSettings?.months;
  const months = ownMonths?.[topic];
  if (months || !plant.careSheet) return { months: months ?? [], shiftDays: 0 };
  return getGardenWindows(plant.careSheet, topic, site, plant.summerExposure ?? plant.exposure);
}

/** Whether the plant ends after one season. Indoors nothing ends it but the gardener. */
export function isSingleSeasonCrop({ careSheet, exposure, careSettings }: GardenPlant): boolean {
  if (careSheet?.overwintering !== 'clear' || exposure === 'indoor') return false;
  return !careSettings?.disabledKinds?.includes('clear');
}

/** The one harvest or flowering of a single-season crop. It follows the planting date, if known. */
export function findCropPeriod(
  plant: GardenPlant,
  topic: 'harvest' | 'bloom',
  site: GardenSite,
): WindowPeriod | undefined {
  const windows = getPlantWindows(plant, topic, site);
  const startedOn = plant.plantedOn ?? plant.addedOn;
  const { daysToMaturity, pickingDays } = plant.careSheet?.sowing ?? {};
  const matureOn = addDays(startedOn, plant.plantedOn ? (daysToMaturity?.min ?? 0) : 0);
  const [period] = findWindowPeriods(
    windows,
    getLaterDate(startedOn, addDays(matureOn, -LATE_MATURITY_DAYS)),
  );
  if (!period) return undefined;

  const startsOn = getLaterDate(period.startsOn, matureOn);
  const isYearRound = listWindowMonths(windows.months).length >= 12;
  let endsOn = isYearRound ? addDays(startsOn, 365) : period.endsOn;
  const hasOwnMonths = plant.careSettings?.months?.harvest !== undefined;
  if ((plant.plantedOn || isYearRound) && daysToMaturity && pickingDays && !hasOwnMonths) {
    const lastPickingOn = addDays(startsOn, daysToMaturity.max - daysToMaturity.min + pickingDays);
    endsOn = getEarlierDate(endsOn, lastPickingOn);
  }
  return {
    key: period.key,
    startsOn,
    endsOn: getLaterDate(endsOn, addDays(startsOn, MIN_PICKING_DAYS)),
  };
}

/** Null for a plant that lives on, or whose end cannot be told. */
export function findCropEnd(plant: GardenPlant, site: GardenSite): CropEnd | null {
  if (!isSingleSeasonCrop(plant)) return null;
  const { careSheet, exposure, addedOn, plantedOn, careSettings } = plant;
  const key = JSON.stringify([careSheet?.speciesName, exposure, addedOn, plantedOn, careSettings]);
  return getCachedCropEnd(site, key, () => computeCropEnd(plant, site));
}

function computeCropEnd(plant: GardenPlant, site: GardenSite): CropEnd | null {
  const end = estimateCropEnd(plant, site);
  // The gardener saw it growing when adding it, and when answering "It's still growing".
  const confirmedUntil = getLaterDate(
    addDays(plant.addedOn, DAYS_FROM_HARVEST_TO_END),
    plant.careSettings?.skippedUntil?.clear ?? plant.addedOn,
  );
  return end && confirmedUntil > end.endsOn
    ? { endsOn: confirmedUntil, isEndedByFrost: false }
    : end;
}

function estimateCropEnd(plant: GardenPlant, site: GardenSite): CropEnd | null {
  const period = findCropPeriod(plant, 'harvest', site) ?? findCropPeriod(plant, 'bloom', site);
  const frostOn = findKillingFrostDate(plant, site);
  if (frostOn && (!period || frostOn <= addDays(period.endsOn, MAX_DAYS_UNTIL_FROST))) {
    return { endsOn: frostOn, isEndedByFrost: true };
  }
  if (!period) return null;
  return { endsOn: addDays(period.endsOn, DAYS_FROM_HARVEST_TO_END), isEndedByFrost: false };
}

function findKillingFrostDate(plant: GardenPlant, site: GardenSite): string | undefined {
  if (!plant.careSheet || plant.careSheet.minTempC < 0) return undefined;
  const startedOn = plant.plantedOn ?? plant.addedOn;
  const winter = findNextWinter(site, startedOn);
  if (!winter || winter.minC > RELIABLE_FROST_C) return undefined;
  const firstFrostOn = winter.frost?.firstOn;
  // A tender plant that was started after the first frost is meant for the next season.
  const frostOn =
    firstFrostOn && firstFrostOn < startedOn ? addDays(firstFrostOn, 365) : firstFrostOn;
  return frostOn && addDays(frostOn, plant.exposure === 'covered' ? COVER_DELAY_DAYS : 0);
}

function isInDormancyWindow(plant: GardenPlant, site: GardenSite, date: string): boolean {
  return isInWindows(getPlantWindows(plant, 'dormancy', site), date);
}

export function isInWinterRest(
  { careSheet, exposure }: GardenPlant,
  site: GardenSite,
  date: string,
): boolean {
  if (!careSheet?.foliage || careSheet.foliage === 'evergreen' || exposure === 'indoor')
    return false;
  // Winter crops and plants that rest in summer grow through the cold months.
  const restsInSummer = careSheet.dormancy?.windows.some(({ from, to }) => from <= to);
  if (careSheet.overwintering === 'clear' || restsInSummer) return false;
  const frost = findNearestWinter(site, date)?.frost;
  if (!frost) return false;
  return (
    date >= addDays(frost.firstOn, LEAF_FALL_DAYS) && date < addDays(frost.lastOn, -BUD_BREAK_DAYS)
  );
}
