import { fileURLToPath } from 'node:url';
import sharp, { type OverlayOptions } from 'sharp';

export type Sky = 'clear' | 'cloudy' | 'dawn' | 'dusk';

export interface SampleScene {
  sky: Sky;
  /** One to three plant sprites, as `form/color`. */
  sprites: string[];
  pot?: 'content' | 'thirsty';
}

// Pixels of the PNG files; docs/art.md gives their grids and anchors.
const SCENE = { width: 1170, height: 900 };
const SKY_TOP = 780;
const SPRITE_SIZE = 384;
const SPRITE_TOP = 300;
const SPRITE_SPACING = 324;
const CLOSE_UP = { left: 225, top: 210, width: 720, height: 540 };

/** Composes the app's own art into a picture. A single plant is shown close up. */
export async function drawScene({ sky, sprites, pot = 'content' }: SampleScene): Promise<Buffer> {
  const firstLeft = (SCENE.width - SPRITE_SIZE - (sprites.length - 1) * SPRITE_SPACING) / 2;
  const plantLayers = sprites.flatMap((sprite, index): OverlayOptions[] => {
    const position = { left: firstLeft + index * SPRITE_SPACING, top: SPRITE_TOP };
    return [`pots/${pot}`, `plants/${sprite}`].map((name) => ({
      input: getAssetPath(name),
      ...position,
    }));
  });
  const scene = await sharp(getAssetPath(`skies/${sky}`))
    .extract({ left: 0, top: SKY_TOP, ...SCENE })
    .composite([{ input: getAssetPath('scenes/meadow/summer') }, ...plantLayers])
    .jpeg({ quality: 95 })
    .toBuffer();
  return sprites.length > 1
    ? scene
    : sharp(scene).extract(CLOSE_UP).jpeg({ quality: 95 }).toBuffer();
}

function getAssetPath(name: string): string {
  return fileURLToPath(new URL(`../../../apps/mobile/assets/${name}.png`, import.meta.url));
}
