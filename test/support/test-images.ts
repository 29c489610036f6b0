import sharp from 'sharp';

export function createSolidJpeg({
  width = 640,
  height = 480,
  color = 'green',
} = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}
