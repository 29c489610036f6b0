import { randomUUID } from 'node:crypto';
import { MIN_CERTAIN_CONFIDENCE, type FrameAnalysis } from '@plotling/contract';
import sharp from 'sharp';
import type { SpeciesDetection } from '../../../adapters/recognizer/recognizer';
import type { Actor, AppContext } from '../../../context';
import { uploadPhoto } from '../../account/media/photo.service';
import { getSpeciesLocale } from '../species/species.service';
import { analyzePhoto } from './analysis.service';
import { toCandidate } from './identification.service';

/**
 * Finds the plants in one frame of a video. Each gets its part of the frame as a photo, because
 * the whole frame may mostly show a neighbor. Like any upload, it is deleted if nothing uses it.
 */
export async function analyzeFrame(
  context: AppContext,
  actor: Actor,
  photoId: string,
): Promise<FrameAnalysis> {
  const { frame, detections } = await analyzePhoto(
    context,
    actor,
    photoId,
    async (recognizer, image, signal) => ({
      frame: image,
      detections: await recognizer.detectSpecies(image, signal),
    }),
    { isLowPriority: true },
  );
  const locale = await getSpeciesLocale(context, actor);

  async function presentDetection(detection: SpeciesDetection) {
    const file = await cropFrame(frame, detection.region);
    const photo = await uploadPhoto(context, actor, randomUUID(), { file });
    return { ...toCandidate(detection, locale), photo };
  }

  const certainDetections = detections.filter(
    ({ confidence }) => confidence >= MIN_CERTAIN_CONFIDENCE,
  );
  return { detections: await Promise.all(certainDetections.map(presentDetection)) };
}

async function cropFrame(frame: Buffer, region: SpeciesDetection['region']): Promise<Buffer> {
  const { width, height } = await sharp(frame).metadata();
  return sharp(frame)
    .extract({
      left: Math.floor(region.left * width),
      top: Math.floor(region.top * height),
      width: Math.max(1, Math.floor(region.width * width)),
      height: Math.max(1, Math.floor(region.height * height)),
    })
    .jpeg({ quality: 95 })
    .toBuffer();
}
