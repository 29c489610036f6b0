import { execFileSync, spawnSync } from 'node:child_process';
import { FRAME } from '../frames/geometry';

const REFERENCE_COLORS = {
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
  magenta: [255, 0, 255],
  paleBlue: [224, 237, 255],
  paleYellow: [255, 248, 208],
};
const COLOR_TOLERANCE = 12;

export function probeVideo(videoPath: string) {
  const options = ['-v', 'error', '-show_format', '-show_streams', '-of', 'json'];
  return JSON.parse(execFileSync('ffprobe', [...options, videoPath], { encoding: 'utf8' }));
}

/** Returns RGB pixels for each of the ascending `frameIndexes`. */
export function extractFrames(videoPath: string, frameIndexes: number[]): Buffer[] {
  const selection = frameIndexes.map((index) => `eq(n,${index})`).join('+');
  const options = [
    ['-v', 'error', '-i', videoPath, '-vf', `select='${selection}',setpts=N/30/TB`],
    ['-frames:v', `${frameIndexes.length}`, '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-'],
  ].flat();
  const pixels = execFileSync('ffmpeg', options, { maxBuffer: Infinity });
  const frameLength = FRAME.width * FRAME.height * 3;
  return frameIndexes.map((_, index) =>
    pixels.subarray(index * frameLength, (index + 1) * frameLength),
  );
}

export function readPixel(frame: Buffer, x = FRAME.width / 2, y = FRAME.height / 2): number[] {
  const offset = (y * FRAME.width + x) * 3;
  return [...frame.subarray(offset, offset + 3)];
}

export function classifyColor(pixel: number[]): string {
  const match = Object.entries(REFERENCE_COLORS).find(([, channels]) =>
    channels.every((value, index) => Math.abs(value - (pixel[index] ?? NaN)) <= COLOR_TOLERANCE),
  );
  return match?.[0] ?? 'other';
}

export function measurePeakDb(videoPath: string): number {
  const options = ['-i', videoPath, '-vn', '-af', 'volumedetect', '-f', 'null', '-'];
  const { stderr } = spawnSync('ffmpeg', options, { encoding: 'utf8' });
  return Number(/max_volume: (\S+) dB/.exec(stderr)?.[1]);
}

export function hashVideoStream(videoPath: string): string {
  const options = ['-v', 'error', '-i', videoPath, '-map', '0:v', '-c', 'copy', '-f', 'hash', '-'];
  return execFileSync('ffmpeg', options, { encoding: 'utf8' });
}
