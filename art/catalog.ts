import { ACCENT_COLORS, GROWTH_FORMS, SEASONS, SOIL_TYPES } from '@plotling/contract';
import { renderAdaptiveIcon, renderAppIcon, renderMascot, renderNotificationIcon } from './brand';
import { BADGE_STYLES, renderBadge } from './objects/badges';
import { renderIcon } from './objects/glyph';
import { CARE_GLYPHS } from './objects/glyphs/care';
import { CREATURE_GLYPHS } from './objects/glyphs/creature';
import { FACT_GLYPHS } from './objects/glyphs/fact';
import { REWARD_GLYPHS } from './objects/glyphs/reward';
import { TASK_GLYPHS } from './objects/glyphs/task';
import { WEATHER_GLYPHS } from './objects/glyphs/weather';
import { renderGuides } from './objects/guides';
import { renderPins } from './objects/pins';
import { renderSoil } from './objects/soils';
import { renderSpot, SPOT_PAINTERS } from './objects/spots';
import { renderPlant } from './plants';
import { MOODS, renderPot } from './plants/pots';
import { PngFile } from './png-file';
import type { Bitmap } from './raster/bitmap';
import { renderMeadow, renderTerrace } from './scenes/landscapes';
import { renderSky, SKY_STYLES } from './scenes/skies';

export type ImageTree = PngFile | { [key: string]: ImageTree };

const MOBILE_ASSETS = 'apps/mobile/assets';
const API_ASSETS = 'apps/api/assets';
const ICON_GLYPHS = {
  ...REWARD_GLYPHS,
  ...CARE_GLYPHS,
  ...WEATHER_GLYPHS,
  ...CREATURE_GLYPHS,
  ...FACT_GLYPHS,
};

function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
) {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)]));
}

function mapValues<Input, Output>(
  record: Record<string, Input>,
  transform: (value: Input, key: string) => Output,
) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value, key)]),
  );
}

function createImageGroup(directory: string, bitmaps: Record<string, Bitmap>): ImageTree {
  return mapValues(bitmaps, (bitmap, key) => {
    const fileName = key.replace(/[A-Z]/g, '-$&').toLowerCase();
    return new PngFile(`${MOBILE_ASSETS}/${directory}/${fileName}.png`, bitmap);
  });
}

/** Returns the images that screens import, keyed by export name. */
export function renderIndexedImages(): Record<string, ImageTree> {
  return {
    plantImages: createRecord(GROWTH_FORMS, (form) =>
      createImageGroup(
        `plants/${form}`,
        createRecord(ACCENT_COLORS, (color) => renderPlant(form, color)),
      ),
    ),
    potImages: createImageGroup('pots', createRecord(MOODS, renderPot)),
    skyImages: createImageGroup('skies', mapValues(SKY_STYLES, renderSky)),
    meadowImages: createImageGroup('scenes/meadow', createRecord(SEASONS, renderMeadow)),
    terraceImages: createImageGroup('scenes/terrace', createRecord(SEASONS, renderTerrace)),
    spotImages: createImageGroup('spots', mapValues(SPOT_PAINTERS, renderSpot)),
    guideImages: createImageGroup('guides', renderGuides()),
    soilImages: createImageGroup('soils', createRecord(SOIL_TYPES, renderSoil)),
    iconImages: createImageGroup('icons', mapValues(ICON_GLYPHS, renderIcon)),
    taskImages: createImageGroup('tasks', mapValues(TASK_GLYPHS, renderIcon)),
    pinImages: createImageGroup('pins', renderPins()),
    badgeImages: createImageGroup('badges', mapValues(BADGE_STYLES, renderBadge)),
  };
}

/** Returns the images that the app configuration and the server reference by path. */
export function renderStandaloneImages(): PngFile[] {
  return [
    new PngFile(`${MOBILE_ASSETS}/icon.png`, renderAppIcon(), 1024),
    new PngFile(`${MOBILE_ASSETS}/adaptive-icon.png`, renderAdaptiveIcon(), 1080),
    new PngFile(`${MOBILE_ASSETS}/splash-icon.png`, renderMascot(), 1024),
    new PngFile(`${MOBILE_ASSETS}/notification-icon.png`, renderNotificationIcon()),
    new PngFile(`${API_ASSETS}/mascot.png`, renderMascot()),
    new PngFile(`${API_ASSETS}/sky.png`, renderSky(SKY_STYLES.clear)),
    new PngFile(`${API_ASSETS}/meadow.png`, renderMeadow('summer')),
  ];
}

export function listFiles(tree: ImageTree): PngFile[] {
  return tree instanceof PngFile ? [tree] : Object.values(tree).flatMap(listFiles);
}
