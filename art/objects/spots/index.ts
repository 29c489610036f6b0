import { DROP_SHADOW } from '../../palette';
import { Bitmap } from '../../raster/bitmap';
import { fillShape } from '../../raster/paint';
import { createEllipse } from '../../raster/shapes';
import { EQUIPMENT_PAINTERS } from './equipment';
import { GARDEN_PAINTERS } from './garden';
import { STATIONERY_PAINTERS } from './stationery';

export const SPOT_PAINTERS = { ...GARDEN_PAINTERS, ...EQUIPMENT_PAINTERS, ...STATIONERY_PAINTERS };

export function renderSpot(drawSubject: (bitmap: Bitmap) => void): Bitmap {
  const bitmap = new Bitmap(48);
  fillShape(bitmap, createEllipse(24, 44.5, 17, 2.5), DROP_SHADOW);
  drawSubject(bitmap);
  return bitmap;
}
