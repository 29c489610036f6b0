import type { Actor, AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import { readOwnPhoto } from '../../account/media/photo.service';

const ANALYSIS_LIMIT: RateLimit = { name: 'analysis', maxRequests: 400, windowSeconds: 600 };

/** Runs a recognizer call on one of the actor's photos, under the rate limit and the timeout. */
export async function analyzePhoto<Result>(
  context: AppContext,
  actor: Actor,
  photoId: string,
  analyze: (image: Buffer, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  await enforceRateLimit(context, ANALYSIS_LIMIT, actor.userId);
  const image = await readOwnPhoto(context, actor, photoId);

  const status = context.adapters.recognizer.getStatus();
  if (status === 'loading') {
    throw new ApiError('recognizerLoading', 'the recognition model is still loading');
  }
  if (status === 'unavailable') {
    throw new ApiError('recognizerUnavailable', 'MODEL_DIR has no valid recognition weights');
  }

  try {
    return await analyze(image, AbortSignal.timeout(context.settings.ANALYSIS_TIMEOUT_MS));
  } catch (cause) {
    throw new ApiError('analysisFailed', `analysis of photo ${photoId} failed`, { cause });
  }
}
