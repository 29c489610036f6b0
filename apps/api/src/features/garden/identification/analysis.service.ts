import type { Recognizer } from '../../../adapters/recognizer/recognizer';
import type { Actor, AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import { readPhotoFile } from '../../account/media/photo-files';
import { assertOwnPhotos } from '../../account/media/photo.service';

const ANALYSIS_LIMIT: RateLimit = { name: 'analysis', maxRequests: 400, windowSeconds: 600 };

/** Runs a recognizer call on one of the actor's photos, in the queue and under the timeout. */
export async function analyzePhoto<Result>(
  context: AppContext,
  actor: Actor,
  photoId: string,
  analyze: (recognizer: Recognizer, image: Buffer, signal: AbortSignal) => Promise<Result>,
  { isLowPriority = false } = {},
): Promise<Result> {
  await enforceRateLimit(context, ANALYSIS_LIMIT, actor.userId);
  await assertOwnPhotos(context, actor, [photoId]);
  const recognizer = requireRecognizer(context);

  const timeoutSignal = AbortSignal.timeout(context.settings.ANALYSIS_TIMEOUT_MS);
  const signal = AbortSignal.any([timeoutSignal, context.closeSignal ?? timeoutSignal]);
  try {
    return await context.requestQueues.recognition.runTask(
      { userId: actor.userId, isLowPriority, signal },
      async () => analyze(recognizer, await readPhotoFile(context, photoId), signal),
    );
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    // This reference also keeps `timeoutSignal` alive, which `AbortSignal.any` holds only weakly.
    const outcome = timeoutSignal.aborted ? 'timed out' : 'failed';
    throw new ApiError('analysisFailed', `analysis of photo ${photoId} ${outcome}`, { cause });
  }
}

function requireRecognizer({ adapters: { recognizer } }: AppContext): Recognizer {
  if (recognizer?.getStatus() === 'ready') return recognizer;
  if (recognizer?.getStatus() === 'loading') {
    throw new ApiError('recognizerLoading', 'the recognition model is still loading');
  }
  throw new ApiError('recognizerUnavailable', 'MODEL_DIR has no valid recognition weights');
}
