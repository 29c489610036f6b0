import {
  BLUE,
  CLAY,
  CREAM,
  LEAF,
  ORANGE,
  PINK,
  PURPLE,
  RED,
  STEEL,
  TEAL,
  YELLOW,
  type Ramp,
} from '../palette';
import { Bitmap } from '../raster/bitmap';
import { drawBeveled, drawOutlined, fillShape } from '../raster/paint';
import { createEllipse, createPolygon, createRect, projectPoint } from '../raster/shapes';
import { parseSprite } from '../raster/sprite';
import { drawGlyph, type Glyph } from './glyph';
import { CARE_GLYPHS } from './glyphs/care';
import { CREATURE_GLYPHS } from './glyphs/creature';
import { EMBLEM_GLYPHS } from './glyphs/emblem';
import { REWARD_GLYPHS } from './glyphs/reward';

const NUMERALS = {
  7: 'www ..w .w. .w. .w.',
  10: '.w.www ww.w.w .w.w.w .w.w.w .w.www',
  30: 'www.www ..w.w.w .ww.w.w ..w.w.w www.www',
  50: 'www.www w...w.w www.w.w ..w.w.w ww..www',
  100: '.w.www.www ww.w.w.w.w .w.w.w.w.w .w.w.w.w.w .w.www.www',
};

interface BadgeStyle {
  glyph: Glyph;
  metal: Ramp;
  ribbon: Ramp;
  count?: keyof typeof NUMERALS;
}

export const BADGE_STYLES = {
  firstPlant: { glyph: EMBLEM_GLYPHS.sprout, metal: CLAY, ribbon: LEAF },
  tenPlants: { glyph: EMBLEM_GLYPHS.sprout, metal: STEEL, ribbon: LEAF, count: 10 },
  fiftyPlants: { glyph: EMBLEM_GLYPHS.sprout, metal: YELLOW, ribbon: LEAF, count: 50 },
  tenSpecies: { glyph: EMBLEM_GLYPHS.leaf, metal: STEEL, ribbon: TEAL, count: 10 },
  firstTask: { glyph: EMBLEM_GLYPHS.check, metal: CLAY, ribbon: BLUE },
  hundredTasks: { glyph: EMBLEM_GLYPHS.check, metal: YELLOW, ribbon: BLUE, count: 100 },
  firstHarvest: { glyph: CARE_GLYPHS.basket, metal: YELLOW, ribbon: ORANGE },
  firstPrune: { glyph: CARE_GLYPHS.scissors, metal: CLAY, ribbon: TEAL },
  weekStreak: { glyph: REWARD_GLYPHS.flame, metal: STEEL, ribbon: RED, count: 7 },
  monthStreak: { glyph: REWARD_GLYPHS.flame, metal: YELLOW, ribbon: RED, count: 30 },
  firstRecovery: { glyph: EMBLEM_GLYPHS.heart, metal: STEEL, ribbon: PINK },
  firstPost: { glyph: EMBLEM_GLYPHS.photo, metal: CLAY, ribbon: PURPLE },
  tenBlooms: { glyph: REWARD_GLYPHS.flower, metal: STEEL, ribbon: PURPLE, count: 10 },
  firstFollower: { glyph: CREATURE_GLYPHS.person, metal: CLAY, ribbon: PINK },
  forumHelper: { glyph: EMBLEM_GLYPHS.bubble, metal: YELLOW, ribbon: PURPLE },
  cuttingShared: { glyph: EMBLEM_GLYPHS.cutting, metal: YELLOW, ribbon: TEAL },
} satisfies Record<string, BadgeStyle>;

export function renderBadge({ glyph, metal, ribbon, count }: BadgeStyle): Bitmap {
  const bitmap = new Bitmap(32);
  drawBeveled(bitmap, createPolygon('7,19 15,23 10,31.4 8,28 2,29'), ribbon);
  drawBeveled(bitmap, createPolygon('25,19 17,23 22,31.4 24,28 30,29'), ribbon);
  const scallops = Array.from({ length: 12 }, (_, index) =>
    createEllipse(...projectPoint([16, 14], index * 30, 10.4), 2.7),
  );
  drawBeveled(bitmap, [...createEllipse(16, 14, 11), ...scallops.flat()], metal);
  fillShape(bitmap, createEllipse(16, 14, 10.2), metal.dark);
  fillShape(bitmap, createEllipse(16, 14, 9.3), CREAM.base);
  drawGlyph(bitmap, glyph, 16, 14);
  if (count) {
    const numeral = parseSprite(NUMERALS[count], ribbon);
    const left = 16 - Math.ceil(numeral.width / 2);
    drawOutlined(bitmap, createRect(left - 2, 23, numeral.width + 4, 7, 2), ribbon, ribbon.dark);
    bitmap.drawBitmap(numeral, left, 24);
  }
  return bitmap;
}
