// No storyboard text is among the arguments: it reaches ffmpeg only as pixels.
import { encodePcm, SAMPLE_RATE, type StereoAudio } from '../music/audio';
import { runFfmpeg, type FfmpegOptions } from './ffmpeg-process';
import { FRAME, FRAME_RATE } from './frames/geometry';

/** ffmpeg arguments that configure libx264. */
export type EncoderSettings = string[];

/** The camera moves steadily and the cuts are known, so x264 need not look for fades or cuts. */
export const DEFAULT_ENCODER_SETTINGS: EncoderSettings = [
  ['-preset', 'superfast', '-crf', '24'],
  ['-x264-params', 'b-adapt=0:weightp=0:scenecut=0'],
].flat();

/** Omits input tags and version strings. */
const NO_METADATA_ARGUMENTS = [
  '-map_metadata',
  '-1',
  '-fflags',
  '+bitexact',
  '-flags',
  '+bitexact',
];

interface EncodeFramesOptions extends FfmpegOptions {
  encoderSettings: EncoderSettings;
  /** Frames from one keyframe to the next. */
  keyframeInterval: number;
  outputPath: string;
}

interface AddSoundtrackOptions extends FfmpegOptions {
  inputPath: string;
  /** Multiplies the timestamps of the input's frames. */
  timeScale?: number;
  outputPath: string;
}

/** Encodes BT.709 yuv420p `frames` as an MP4 without audio. */
export function encodeFrames(
  frames: AsyncIterable<Uint8Array>,
  options: EncodeFramesOptions,
): Promise<void> {
  const commandArguments = [
    ['-f', 'rawvideo', '-pixel_format', 'yuv420p', '-framerate', `${FRAME_RATE}`],
    ['-video_size', `${FRAME.width}x${FRAME.height}`, '-i', 'pipe:0'],
    ['-vf', 'setsar=1,setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709'],
    ['-c:v', 'libx264', ...options.encoderSettings, '-g', `${options.keyframeInterval}`],
    // One thread keeps pace with frame generation; more would only add memory.
    ['-threads', '1'],
    // Omits the SEI unit in which x264 lists its settings.
    ['-bsf:v', 'filter_units=remove_types=6'],
    [...NO_METADATA_ARGUMENTS, options.outputPath],
  ];
  return runFfmpeg(options, commandArguments.flat(), frames);
}

/** Copies the video stream, and adds `audio` as AAC. */
export function addSoundtrack(audio: StereoAudio, options: AddSoundtrackOptions): Promise<void> {
  const commandArguments = [
    ['-itsscale', `${options.timeScale ?? 1}`, '-i', options.inputPath],
    ['-f', 's16le', '-ar', `${SAMPLE_RATE}`, '-ac', '2', '-i', 'pipe:0'],
    ['-map', '0:v', '-map', '1:a'],
    ['-c:v', 'copy', '-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '128k'],
    [...NO_METADATA_ARGUMENTS, '-movflags', '+faststart', options.outputPath],
  ];
  return runFfmpeg(options, commandArguments.flat(), encodePcm(audio));
}
