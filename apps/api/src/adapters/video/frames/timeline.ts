import { FRAME, FRAME_RATE } from './geometry';
import type { Layer } from './layers';
import { createResampler, type Resampler } from './resample';
import { createYuvImage, type YuvImage } from './yuv-image';

export interface Scene {
  /** A whole number, so that every scene starts on a beat. */
  beatCount: number;
  /** How the scene replaces the previous one. */
  transition: 'cut' | 'tileWipe';
  /** Called when the scene starts, so that only one scene's images are in memory. */
  loadLayers(resampler: Resampler): Promise<Layer[]>;
}

const WIPE_FRAME_COUNT = 8;
/** A multiple of the 16-pixel macroblock, which keeps the wipe cheap to encode. */
const TILE_SIZE = 80;
/** Height of the wipe's checkered edge. */
const WIPE_EDGE_ROWS = 4;

/** Yields every frame in one reused buffer, valid until the next frame is requested. */
export async function* generateFrames(
  scenes: Scene[],
  framesPerBeat: number,
): AsyncGenerator<Uint8Array> {
  const frame = createYuvImage(FRAME);
  const previousSceneFrame = createYuvImage(FRAME);
  const resampler = createResampler();
  for (const scene of scenes) {
    const layers = await scene.loadLayers(resampler);
    const frameCount = scene.beatCount * framesPerBeat;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const time = {
        seconds: frameIndex / FRAME_RATE,
        beats: frameIndex / framesPerBeat,
        progress: frameIndex / frameCount,
      };
      for (const drawLayer of layers) drawLayer(frame, time);
      if (scene.transition === 'tileWipe' && frameIndex < WIPE_FRAME_COUNT) {
        drawTileWipe(frame, previousSceneFrame, (frameIndex + 1) / (WIPE_FRAME_COUNT + 1));
      }
      yield frame.bytes;
    }
    previousSceneFrame.bytes.set(frame.bytes);
  }
}

/** Restores the tiles of `previousFrame` that the downward wipe has not reached at `progress`. */
function drawTileWipe(frame: YuvImage, previousFrame: YuvImage, progress: number): void {
  const rowCount = FRAME.height / TILE_SIZE;
  const edgeRow = progress * (rowCount + WIPE_EDGE_ROWS);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < FRAME.width / TILE_SIZE; column++) {
      const delayRows = (row + column) % 2 === 0 ? 0 : WIPE_EDGE_ROWS;
      if (row + delayRows >= edgeRow) copyTile(previousFrame, frame, column, row);
    }
  }
}

function copyTile(source: YuvImage, target: YuvImage, column: number, row: number): void {
  source.planes.forEach(({ samples, width, scale }, planeIndex) => {
    const size = TILE_SIZE * scale;
    for (let y = row * size; y < (row + 1) * size; y++) {
      const offset = y * width + column * size;
      target.planes[planeIndex]!.samples.set(samples.subarray(offset, offset + size), offset);
    }
  });
}
