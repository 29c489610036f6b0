// MapLibre builds its worker from its own source text, which a bundler's transform breaks.
// It is therefore loaded as a plain script, through the links in `public/map`.
import { colors } from '@plotling/mobile/src/constants/theme';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import type * as MapLibre from 'maplibre-gl';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const LAND_COLOR = '#B5DE85';
const TUFT_COLOR = '#9ACB6B';
const PATTERN_SIZE = 128;
const TUFT_PATH = 'h2v2h2v-4h2v4h2v-2h2v4h-2v2h-6v-2h-2z';
const TUFT_POSITIONS = ['12 14', '78 34', '40 72', '104 92', '18 112'];
export const LAND_PATTERN = 'land';

declare const maplibregl: typeof MapLibre;

interface OutlineMap {
  library: typeof MapLibre;
  style: MapLibre.StyleSpecification;
}

let outlineMapPromise: Promise<OutlineMap> | undefined;

/** MapLibre with a style of country outlines, which needs no token and no network. */
export function loadOutlineMap(): Promise<OutlineMap> {
  outlineMapPromise ??= Promise.all([
    fetchCountries(),
    loadElement('script', { src: '/map/maplibre-gl.js' }),
    loadElement('link', { rel: 'stylesheet', href: '/map/maplibre-gl.css' }),
  ]).then(([countries]) => ({ library: maplibregl, style: createStyle(countries) }));
  return outlineMapPromise;
}

function loadElement(tagName: 'script' | 'link', attributes: object): Promise<unknown> {
  return new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement(tagName), attributes, { onload, onerror }),
    );
  });
}

async function fetchCountries(): Promise<MultiPolygon> {
  const response = await fetch('/map/countries-50m.json');
  const atlas = (await response.json()) as Topology<{ countries: GeometryCollection }>;
  const polygons = feature(atlas, atlas.objects.countries).features.flatMap((country) => {
    const geometry = country.geometry as Polygon | MultiPolygon;
    return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  });
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(unwrapRing)) };
}

/** A ring that jumps across the date line would be drawn as a band around the world. */
function unwrapRing(ring: Position[]): Position[] {
  let previousLng = 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

/** Tufts of grass, which show that the map moves when no border is in view. */
export function drawLandPattern(): ImageBitmap {
  const canvas = new OffscreenCanvas(PATTERN_SIZE, PATTERN_SIZE);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = LAND_COLOR;
  context.fillRect(0, 0, PATTERN_SIZE, PATTERN_SIZE);
  context.fillStyle = TUFT_COLOR;
  for (const position of TUFT_POSITIONS) context.fill(new Path2D(`M${position}${TUFT_PATH}`));
  return canvas.transferToImageBitmap();
}

function createStyle(countries: MultiPolygon): MapLibre.StyleSpecification {
  return {
    version: 8,
    projection: { type: 'globe' },
    sources: { countries: { type: 'geojson', data: countries } },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': colors.sky } },
      { id: 'land', type: 'fill', source: 'countries', paint: { 'fill-pattern': LAND_PATTERN } },
      { id: 'borders', type: 'line', source: 'countries', paint: { 'line-color': colors.grass } },
    ],
  };
}
