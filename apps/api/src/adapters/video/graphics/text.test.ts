import { expect, it } from 'vitest';
import type { Bitmap } from './bitmap';
import { renderText, type TextStyle } from './text';

const style: TextStyle = {
  font: 'pixel',
  color: '#000000',
  fontSizes: [24],
  maxWidth: 600,
  maxHeight: 100,
};

function readAlphaValues({ pixels }: Bitmap) {
  return pixels.filter((_, index) => index % 4 === 3);
}

async function countOpaquePixels(text: string, textStyle = style) {
  return readAlphaValues(await renderText(text, textStyle)).filter((alpha) => alpha > 127).length;
}

it.each(["Tom's 100% %{x}: <b>\\", '&amp; </span> "x"'])(
  'draws every character of %s',
  async (text) => {
    let expectedCount = 0;
    for (const character of text) expectedCount += await countOpaquePixels(character);
    expect(expectedCount).toBeGreaterThan(0);
    expect(await countOpaquePixels(text)).toBe(expectedCount);
  },
);

// A fallback font would have antialiased edges.
it.each(['Żółć ħ ș', 'Τριανταφυλλιά', 'Българска роза'])(
  'draws %s in the pixel font',
  async (text) => {
    expect(new Set(readAlphaValues(await renderText(text, style)))).toEqual(new Set([0, 255]));
  },
);

it('wraps long text without losing characters', async () => {
  const text = 'Climbing roses by the garden gate';
  const narrowStyle = { ...style, maxWidth: 200 };
  expect((await renderText(text, narrowStyle)).width).toBeLessThanOrEqual(200);
  expect(await countOpaquePixels(text, narrowStyle)).toBe(await countOpaquePixels(text));
});

it('uses a smaller font size before breaking a word', async () => {
  const word = 'Gemeinschaftsgarten';
  const bitmap = await renderText(word, { ...style, fontSizes: [36, 24], maxWidth: 280 });
  expect(bitmap.width).toBe((await renderText(word, style)).width);
});

it('truncates text that exceeds the box at the smallest size', async () => {
  const { width, height } = await renderText('W'.repeat(5000), style);
  expect(width).toBeLessThanOrEqual(style.maxWidth);
  expect(height).toBeLessThanOrEqual(style.maxHeight);
});

it.each([
  ['a decomposed accent', 'Rose\u0301 bed'],
  ['emoji', 'Rosé 👩‍🌾 bed ❤️'],
  ['control characters', '\0Rosé\r\n\tbed'],
])('draws text with %s like the plain text', async (_, text) => {
  const expected = await renderText('Rosé bed', style);
  expect((await renderText(text, style)).pixels.equals(expected.pixels)).toBe(true);
});

it.each(['', ' \u00A0', '\u200B', '🌱'])('draws nothing for %j', async (text) => {
  expect(await countOpaquePixels(text)).toBe(0);
});
