import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';

const FRAMES_PER_SECOND = 2;

/** An H.264 video that pans from left to right across `photos`, set side by side as squares. */
export async function createPanningVideo(
  photos: Buffer[],
  { durationSeconds = 20, width = 320, height = 240 } = {},
): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'plotling-video-'));
  try {
    const panorama = await createPanorama(photos, height);
    await panorama.toFile(path.join(directory, 'panorama.png'));
    const crop = `crop=${width}:${height}:(iw-ow)*t/${durationSeconds}:0`;
    const ffmpegArguments = [
      ['-loop', '1', '-framerate', `${FRAMES_PER_SECOND}`, '-i', 'panorama.png'],
      ['-t', `${durationSeconds}`, '-vf', crop],
      ['-c:v', 'libx264', '-preset', 'ultrafast', '-g', '2', '-pix_fmt', 'yuv420p', 'video.mp4'],
    ];
    await promisify(execFile)('ffmpeg', ffmpegArguments.flat(), { cwd: directory });
    return await readFile(path.join(directory, 'video.mp4'));
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function createPanorama(photos: Buffer[], height: number) {
  const squares = await Promise.all(
    photos.map((photo) => sharp(photo).resize(height, height).png().toBuffer()),
  );
  return sharp(squares, { join: { across: squares.length } });
}
