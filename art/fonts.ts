import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const GALMURI = 'galmuri/dist/Galmuri11.ttf';
const INTER_REGULAR = '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
const INTER_SEMIBOLD = '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';

const SOURCE_BY_OUTPUT_PATH = {
  'apps/mobile/assets/fonts/Galmuri11.ttf': GALMURI,
  'apps/mobile/assets/fonts/Inter-Regular.ttf': INTER_REGULAR,
  'apps/mobile/assets/fonts/Inter-SemiBold.ttf': INTER_SEMIBOLD,
  'apps/api/assets/Galmuri11.woff2': GALMURI,
  'apps/api/assets/Inter-Regular.woff2': INTER_REGULAR,
  'apps/api/assets/Galmuri11.ttf': GALMURI,
  'apps/api/assets/Inter-SemiBold.ttf': INTER_SEMIBOLD,
};

/** Inclusive ranges that cover the 24 official EU languages. */
const CODE_POINT_RANGES = [
  [0x0020, 0x007e], // Basic Latin
  [0x00a0, 0x017f], // Latin-1 Supplement, Latin Extended-A
  [0x0218, 0x021b], // Romanian letters with a comma below
  [0x0300, 0x0328], // Combining marks, for decomposed input
  [0x037e, 0x03ce], // Greek
  [0x0400, 0x045f], // Cyrillic
  [0x2009, 0x2026], // Thin spaces, dashes, quotation marks, bullet, ellipsis
  [0x202f, 0x203a], // Narrow no-break space, primes, single guillemets
  [0x20ac, 0x20ac], // Euro sign
  [0x2116, 0x2116], // Numero sign
  [0x2190, 0x2193], // Arrows
  [0x2212, 0x2212], // Minus sign
  [0x2248, 0x2248], // Almost equal to
  [0x2264, 0x2265], // Less than or equal to, greater than or equal to
] as const;

/** Name table records of the license, which the OFL requires every copy to carry. */
const LICENSE_NAME_IDS = [13, 14];
const LAYOUT_FEATURES = ['ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'];

const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
).join('');

const require = createRequire(import.meta.url);

for (const [outputPath, source] of Object.entries(SOURCE_BY_OUTPUT_PATH)) {
  const subset = await subsetFont(await readFile(require.resolve(source)), characters, {
    targetFormat: outputPath.endsWith('.woff2') ? 'woff2' : 'truetype',
    preserveNameIds: LICENSE_NAME_IDS,
    keepFeatures: LAYOUT_FEATURES,
  });
  const outputUrl = new URL(`../${outputPath}`, import.meta.url);
  await mkdir(new URL('.', outputUrl), { recursive: true });
  await writeFile(outputUrl, subset);
}
