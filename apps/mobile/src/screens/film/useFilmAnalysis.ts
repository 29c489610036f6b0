import { listFrameTimes, processFrames } from '@plotling/contract';
import { useEffect, useRef, useState } from 'react';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { usePhotoUploader } from '../../hooks/usePhotoUploader';
import { useRetryOnReconnect } from '../../hooks/useRetryOnReconnect';
import { ApiError, isConnectionErrorCode, throwAnalysisError } from '../../services/api-error';
import { analyzeFrame } from '../../services/identifications';
import { createLocalPhoto } from '../../utils/local-photo';
import type { FilmFrame } from './film-checklist';
import type { LocalVideo } from './useVideoPicker';

/** Extracts, uploads and analyzes a video's frames. `frames` updates as each one finishes. */
export function useFilmAnalysis() {
  const { frameExtractor } = useDeviceServices();
  const uploadLocalPhoto = usePhotoUploader('plant');
  const [video, setVideo] = useState<LocalVideo | null>(null);
  const [frames, setFrames] = useState<FilmFrame[]>([]);
  const [isRunning, setIsRunning] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function loadFrame(videoUri: string, timeSeconds: number): Promise<FilmFrame> {
    try {
      const frameUri = await frameExtractor.extractFrame(videoUri, timeSeconds);
      const photo = await uploadLocalPhoto(await createLocalPhoto(frameUri));
      const { detections } = await analyzeFrame(photo.id).catch(throwAnalysisError);
      return { timeSeconds, analysis: { photo, detections } };
    } catch (error) {
      return { timeSeconds, errorCode: error instanceof ApiError ? error.code : 'unreadable' };
    }
  }

  /** Analyzes those of `initialFrames` that have no analysis yet. */
  async function runAnalysis(videoUri: string, initialFrames: FilmFrame[]) {
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;
    setFrames(initialFrames);
    setIsRunning(true);

    const pendingFrames = initialFrames.filter((frame) => !frame.analysis);
    await processFrames(pendingFrames, async (pendingFrame) => {
      if (signal.aborted) return;
      const result = await loadFrame(videoUri, pendingFrame.timeSeconds);
      if (signal.aborted) return;
      setFrames((current) => current.map((frame) => (frame === pendingFrame ? result : frame)));
    });
    if (!signal.aborted) setIsRunning(false);
  }

  function startAnalysis(pickedVideo: LocalVideo) {
    const frameTimes = listFrameTimes(pickedVideo.durationSeconds);
    const emptyFrames = frameTimes.map((timeSeconds) => ({ timeSeconds }));
    setVideo(pickedVideo);
    void runAnalysis(pickedVideo.uri, emptyFrames);
  }

  /** Continues with the frames that failed or were not reached. */
  function resumeAnalysis() {
    const framesWithoutErrors = frames.map((frame) => ({ ...frame, errorCode: undefined }));
    if (video) void runAnalysis(video.uri, framesWithoutErrors);
  }

  /** Keeps the results that have arrived. */
  function cancelAnalysis() {
    controllerRef.current?.abort();
    setIsRunning(false);
  }

  function discardVideo() {
    cancelAnalysis();
    setVideo(null);
  }

  const hasConnectionError = frames.some((frame) => isConnectionErrorCode(frame.errorCode));
  useRetryOnReconnect(hasConnectionError && !isRunning, () => {
    const wasCanceled = controllerRef.current?.signal.aborted;
    if (!wasCanceled) resumeAnalysis();
  });

  return { video, frames, isRunning, startAnalysis, resumeAnalysis, cancelAnalysis, discardVideo };
}

export type FilmAnalysis = ReturnType<typeof useFilmAnalysis>;
