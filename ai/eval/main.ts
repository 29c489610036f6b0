import { parseArgs } from 'node:util';
import { evaluateAssistant } from './assistant/model';
import { evaluateCareSheets } from './care-sheets';
import { evaluateFao56 } from './fao56';
import { evaluateForecasts } from './forecasts';
import { evaluateFrames } from './frames';
import { evaluateFrostDates } from './frost-dates';
import { evaluateGardenYear, evaluateOtherGardenYears } from './garden-year/evaluate';
import type { EvaluationSuite } from './measurement';
import { evaluatePhonePhotos } from './phone-photos';
import { evaluatePlantNames } from './plant-names';
import { evaluateProblems } from './problems';
import { formatMeasurement } from './report';
import { evaluateSoilReplay } from './soil-replay';
import { evaluateSpecies } from './species';

const SUITES: Record<string, EvaluationSuite> = {
  'care-sheets': evaluateCareSheets,
  'plant-names': evaluatePlantNames,
  forecasts: evaluateForecasts,
  'frost-dates': evaluateFrostDates,
  fao56: evaluateFao56,
  'soil-replay': evaluateSoilReplay,
  'garden-year': evaluateGardenYear,
  'other-garden-years': evaluateOtherGardenYears,
  'phone-photos': evaluatePhonePhotos,
  species: evaluateSpecies,
  problems: evaluateProblems,
  frames: evaluateFrames,
  assistant: evaluateAssistant,
};

const { values: options } = parseArgs({
  options: {
    data: { type: 'string' },
    only: { type: 'string', multiple: true, default: Object.keys(SUITES) },
  },
});
if (!options.data || options.only.some((name) => !Object.hasOwn(SUITES, name))) {
  console.error(`Usage: npm run eval -- --data DIR [--only ${Object.keys(SUITES).join('|')}]...`);
  process.exit(2);
}

// A missed target is reported but does not change the exit code; a suite that throws does.
for (const [name, runSuite] of Object.entries(SUITES)) {
  if (!options.only.includes(name)) continue;
  console.log(`\n${name}`);
  const measurements = await runSuite(options.data);
  for (const measurement of measurements) console.log(formatMeasurement(measurement));
}
