import type { FrameExtractor } from '@plotling/mobile/src/types/device-services';

function waitForEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'seeked') {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.onerror = () => reject(new Error(`video decoding failed: ${video.error?.message}`));
  });
}

export const frameExtractor: FrameExtractor = {
  // The picker reports seconds in a browser.
  getDurationSeconds: ({ duration }) => duration ?? 0,

  async extractFrame(videoUri, timeSeconds) {
    const video = document.createElement('video');
    video.preload = 'auto';
    video.src = videoUri;
    try {
      await waitForEvent(video, 'loadeddata');
      video.currentTime = timeSeconds;
      await waitForEvent(video, 'seeked');

      const canvas = document.createElement('canvas');
      canvas.width = video.videoWidth;
      canvas.height = video.videoHeight;
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return canvas.toDataURL('image/jpeg');
    } finally {
      // Releases the decoder.
      video.removeAttribute('src');
      video.load();
    }
  },
};
