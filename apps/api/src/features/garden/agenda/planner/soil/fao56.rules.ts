// Equations of FAO Irrigation and Drainage Paper 56 (Allen et al., 1998), by their numbers.
import { clamp } from '../../../../../lib/clamp';
import { toRadians } from '../../../../../lib/distance';

const SOLAR_CONSTANT_MJ_PER_MINUTE = 0.082;
const MINUTES_PER_DAY = 24 * 60;
export const EVAPORATION_MM_PER_MJ = 0.408;

interface RootZone {
  /** TAW: the water between field capacity and the wilting point. */
  totalWaterMm: number;
  /** RAW: the depletion up to which the plant suffers no stress. */
  readilyAvailableMm: number;
}

/** Ra in MJ/m² a day (equations 21 to 25). */
export function computeExtraterrestrialRadiation(lat: number, dayOfYear: number): number {
  const latitude = toRadians(lat);
  const yearAngle = (2 * Math.PI * dayOfYear) / 365;
  const inverseSunDistance = 1 + 0.033 * Math.cos(yearAngle);
  const declination = 0.409 * Math.sin(yearAngle - 1.39);
  // The cosine leaves [-1, 1] during the polar day and night.
  const sunsetAngle = Math.acos(clamp(-Math.tan(latitude) * Math.tan(declination), -1, 1));
  const incidence =
    sunsetAngle * Math.sin(latitude) * Math.sin(declination) +
    Math.cos(latitude) * Math.cos(declination) * Math.sin(sunsetAngle);
  return (
    (MINUTES_PER_DAY / Math.PI) * SOLAR_CONSTANT_MJ_PER_MINUTE * inverseSunDistance * incidence
  );
}

/** Reference evapotranspiration in mm a day (equation 52). */
export function computeHargreavesEt0(minC: number, maxC: number, radiationMj: number): number {
  const meanC = (minC + maxC) / 2;
  const rangeC = Math.max(0, maxC - minC);
  return Math.max(
    0,
    0.0023 * (meanC + 17.8) * Math.sqrt(rangeC) * radiationMj * EVAPORATION_MM_PER_MJ,
  );
}

/** Equations 82 and 83. `availableWater` is in m³ per m³ of soil. */
export function computeRootZone(
  availableWater: number,
  crop: { rootDepthM: number; depletionFraction: number },
): RootZone {
  const totalWaterMm = 1000 * availableWater * crop.rootDepthM;
  return { totalWaterMm, readilyAvailableMm: crop.depletionFraction * totalWaterMm };
}

/** Ks (equation 84). */
export function computeStressCoefficient(depletionMm: number, zone: RootZone): number {
  const { totalWaterMm, readilyAvailableMm } = zone;
  return Math.min(1, (totalWaterMm - depletionMm) / (totalWaterMm - readilyAvailableMm));
}

/** The depletion at the end of a day (equations 85 and 86), without runoff or capillary rise. */
export function advanceDepletion(
  depletionMm: number,
  zone: RootZone,
  day: { rainMm: number; cropEtMm: number },
): number {
  const actualEtMm = computeStressCoefficient(depletionMm, zone) * day.cropEtMm;
  return clamp(depletionMm - day.rainMm + actualEtMm, 0, zone.totalWaterMm);
}
