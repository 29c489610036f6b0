import type { AccentColor, GrowthForm } from '@plotling/contract';
import { ACCENT_RAMPS } from '../palette';
import { Bitmap } from '../raster/bitmap';
import { drawBerry, drawFruiting, drawGrass, drawHerb, drawLeafy, drawRoot } from './edible';
import {
  drawAquatic,
  drawBulb,
  drawDaisy,
  drawMound,
  drawOrchid,
  drawRose,
  drawSpike,
} from './flowering';
import {
  drawBroadleaf,
  drawCactus,
  drawFern,
  drawPalm,
  drawRosette,
  drawSword,
  drawVine,
} from './houseplants';
import type { PlantPainter } from './plant-painter';
import { PLANT_GRID_SIZE } from './pots';
import { drawClimber, drawConifer, drawShrub, drawTree } from './woody';

const PAINTERS: Record<GrowthForm, PlantPainter> = {
  aquatic: drawAquatic,
  berry: drawBerry,
  broadleaf: drawBroadleaf,
  bulb: drawBulb,
  cactus: drawCactus,
  climber: drawClimber,
  conifer: drawConifer,
  daisy: drawDaisy,
  fern: drawFern,
  fruiting: drawFruiting,
  grass: drawGrass,
  herb: drawHerb,
  leafy: drawLeafy,
  mound: drawMound,
  orchid: drawOrchid,
  palm: drawPalm,
  root: drawRoot,
  rose: drawRose,
  rosette: drawRosette,
  shrub: drawShrub,
  spike: drawSpike,
  sword: drawSword,
  tree: drawTree,
  vine: drawVine,
};

export function renderPlant(growthForm: GrowthForm, accentColor: AccentColor): Bitmap {
  const bitmap = new Bitmap(PLANT_GRID_SIZE);
  PAINTERS[growthForm](bitmap, {
    ramp: ACCENT_RAMPS[accentColor],
    hasBloom: accentColor !== 'green',
  });
  return bitmap;
}
