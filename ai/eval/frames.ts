import sharp from 'sharp';
import { type LabeledPhoto, readDevPhotos } from '../photo-labels';
import type { Measurement } from './measurement';
import { runRecognizer, UPLOAD_LONG_EDGE } from './recognizer-runner';
import { measureRate } from './report';

const FRAME_COUNT = 30;
const FRAME_HEIGHT = 576;
const PHOTOS_PER_FRAME = [2, 3];

/** Detects species in 16:9 frames that are composed of photos set side by side. */
export async function evaluateFrames(dataDirectory: string): Promise<Measurement[]> {
  const photos = await readDevPhotos(dataDirectory);
  const speciesPhotos = photos.filter(({ kind }) => kind === 'species');
  const measurements: Measurement[] = [];
  for (const photoCount of PHOTOS_PER_FRAME) {
    measurements.push(...(await measureDetection(speciesPhotos, photoCount)));
  }
  return measurements;
}

async function measureDetection(photos: LabeledPhoto[], photoCount: number) {
  const frames = Array.from({ length: FRAME_COUNT }, (_, index) =>
    photos.slice(index * photoCount, (index + 1) * photoCount),
  );
  const results = await runRecognizer(frames, async (recognizer, framePhotos, signal) => {
    const detections = await recognizer.detectSpecies(await composeFrame(framePhotos), signal);
    return {
      expected: framePhotos.map(({ species }) => species),
      detected: detections.map(({ species }): string | null => species),
    };
  });

  return [
    measureRate(
      `Recall, ${photoCount} plants in a frame`,
      results.flatMap(({ expected, detected }) => expected.map((name) => detected.includes(name))),
    ),
    measureRate(
      `Precision, ${photoCount} plants in a frame`,
      results.flatMap(({ expected, detected }) => detected.map((name) => expected.includes(name))),
    ),
  ];
}

async function composeFrame(photos: LabeledPhoto[]): Promise<Buffer> {
  const columnWidth = Math.floor(UPLOAD_LONG_EDGE / photos.length);
  const columns = await Promise.all(
    photos.map(({ path }) => sharp(path).resize(columnWidth, FRAME_HEIGHT).png().toBuffer()),
  );
  return sharp(columns, { join: { across: columns.length } })
    .jpeg()
    .toBuffer();
}
