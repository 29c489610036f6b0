import type { Coordinates } from '@plotling/contract';

const EARTH_RADIUS_KM = 6371.0088;

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export const KM_PER_LATITUDE_DEGREE = toRadians(EARTH_RADIUS_KM);

type SqlCoordinates = Record<keyof Coordinates, string>;

/** `getDistanceKm` as an SQL expression. */
export function buildDistanceKmSql(from: SqlCoordinates, to: SqlCoordinates): string {
  return `(2 * ${EARTH_RADIUS_KM} * asin(least(1, sqrt(
    sind((${to.lat} - ${from.lat}) / 2) ^ 2
    + cosd(${from.lat}) * cosd(${to.lat}) * sind((${to.lng} - ${from.lng}) / 2) ^ 2
  ))))`;
}

/** Spans all longitudes when the circle reaches a pole or the date line. */
export function getEnclosingBox({ lat, lng }: Coordinates, radiusKm: number) {
  const latitudeSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
  const polewardLatitude = Math.min(90, Math.abs(lat) + latitudeSpan);
  const longitudeSpan = latitudeSpan / Math.cos(toRadians(polewardLatitude));
  const wrapsAround = Math.abs(lng) + longitudeSpan >= 180;
  return {
    south: lat - latitudeSpan,
    north: lat + latitudeSpan,
    west: wrapsAround ? -180 : lng - longitudeSpan,
    east: wrapsAround ? 180 : lng + longitudeSpan,
  };
}
