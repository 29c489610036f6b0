import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import {
  getModelFiles,
  getOperatorDirectories,
} from '../../apps/api/src/adapters/recognizer/model-files';
import { parseSettings } from '../../apps/api/src/settings';
import { printMeasurements } from '../eval/report';
import { readLabeledPhotos } from '../photo-labels';
import { getWeightsDirectory } from '../weights/download-weights';
import { exportConfirmedPhotos } from './export-confirmed-photos';
import { replaceHeads, writeHeads } from './head-files';
import { learnConfirmedPhotos } from './learn-confirmed-photos';
import { LICENSED_SOURCES } from './sources';
import { trainBaseHeads } from './train-base-heads';

const USAGE = `Usage: npm run model:train -- [--confirmed DIR]
         [--public DIR [--licensed] [--cache DIR] [--output DIR]]
Without options, it learns from the confirmed photos in the server's database.`;

const { values: options } = parseArgs({
  options: {
    confirmed: { type: 'string' },
    public: { type: 'string' },
    licensed: { type: 'boolean' },
    cache: { type: 'string' },
    output: { type: 'string' },
  },
});
const files = getModelFiles(getWeightsDirectory());

async function trainFromScratch(photoDirectory: string): Promise<void> {
  const photos = (await readLabeledPhotos(photoDirectory, 'train')).filter(
    ({ source, kind }) => !options.licensed || LICENSED_SOURCES.has(source) || kind === 'not-plant',
  );
  const trainingOptions = { files, cacheDirectory: options.cache, onProgress: console.log };
  const { heads, measurements } = await trainBaseHeads(photos, trainingOptions);
  printMeasurements(measurements);

  const { baseHeads, learnedHeads } = getOperatorDirectories(files);
  if (options.output) {
    await writeHeads(heads, options.output);
  } else {
    await replaceHeads(heads, baseHeads);
    await rm(learnedHeads, { recursive: true, force: true });
  }
  const { species, conditions } = heads.manifest;
  console.log(`${species.length} species: ${species.join(', ')}`);
  console.log(`Conditions: ${[...new Set(conditions.map(({ code }) => code))].join(', ')}`);
  console.log(`Saved the heads in ${options.output ?? baseHeads}.`);
}

async function extendHeads(photoDirectory: string): Promise<void> {
  const report = await learnConfirmedPhotos(photoDirectory, { files, onProgress: console.log });
  if (!report.evaluations) return console.log('There are no confirmed photos to learn from.');

  console.log(`Results for ${report.photoCount} confirmed photos:`);
  console.table(report.evaluations);
  console.log(`New species: ${report.addedSpecies.join(', ') || 'none'}`);
  console.log(`Too few photos, or no care sheet: ${report.skippedSpecies.join(', ') || 'none'}`);
  console.log(
    report.isKept
      ? 'Saved the new heads. Restart the server to use them.'
      : 'Discarded the new heads, because they evaluate worse than the base heads.',
  );
}

async function extendHeadsFromDatabase(): Promise<void> {
  const photoDirectory = await mkdtemp(join(tmpdir(), 'plotling-training-'));
  try {
    await exportConfirmedPhotos(parseSettings(process.env), photoDirectory);
    await extendHeads(photoDirectory);
  } finally {
    await rm(photoDirectory, { recursive: true });
  }
}

const hasPublicOption = options.licensed || options.cache || options.output;
if (!options.public && hasPublicOption) {
  console.error(USAGE);
  process.exit(2);
}
try {
  if (options.public) await trainFromScratch(options.public);
  if (options.confirmed) await extendHeads(options.confirmed);
  if (!options.public && !options.confirmed) await extendHeadsFromDatabase();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
