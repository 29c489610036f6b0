import type { LIMITS, REEL_LIMITS, ReelTemplate } from '@plotling/contract';
import type { Mood } from '../music/moods';

/** Checked against the contract by type, so that the render process does not load its schemas. */
export const STORYBOARD_LIMITS = {
  minPhotoCount: 3 satisfies typeof REEL_LIMITS.minPhotoCount,
  maxPhotoCount: 30 satisfies typeof REEL_LIMITS.maxPhotoCount,
  maxPhotoEdgePx: 1024 satisfies typeof LIMITS.photoLongEdgePx,
  maxFigureCount: 6,
} as const;

export interface StoryboardPhoto {
  /** An upright JPEG whose long edge is at most `maxPhotoEdgePx`. */
  jpeg: Buffer;
  /** The plant's name; in a timelapse, the formatted date that the counter shows. */
  caption?: string;
}

export interface FigureCard {
  /** A formatted number, such as `12` or `4,5 mm`. */
  value: string;
  label: string;
}

/** All text is plain and already translated. Photos appear in the given order. */
export interface Storyboard {
  template: ReelTemplate;
  title: string;
  subtitle?: string;
  photos: StoryboardPhoto[];
  /** Only the `weekly` template shows them. */
  figures?: FigureCard[];
  /** `mute` gives a silent audio track. */
  mood: Mood | 'mute';
}

export interface RenderOptions {
  /** Receives increasing whole percentages, of which the last is 100. */
  onProgress: (percent: number) => void;
  signal: AbortSignal;
}

export interface RenderedVideo {
  /** A 720x1280 H.264 and AAC MP4 with faststart and without metadata. */
  video: Buffer;
  /** The title card as a 720x1280 JPEG. */
  poster: Buffer;
  durationSeconds: number;
}

export interface MusicChange extends Pick<RenderedVideo, 'video' | 'poster'> {
  oldMood: Storyboard['mood'];
  newMood: Storyboard['mood'];
}

export interface VideoRenderer {
  /**
   * Rejects with `signal.reason` on abort, and otherwise with an error of `video-errors.ts`.
   * Settles after its processes have exited and its temporary files are deleted.
   */
  renderVideo(storyboard: Storyboard, options: RenderOptions): Promise<RenderedVideo>;
  /** Keeps every encoded frame, and retimes them so that the cuts follow the new tempo. */
  changeMusic(change: MusicChange, options: RenderOptions): Promise<RenderedVideo>;
}
