// Usage: npm run eval:year -- --data DIR --garden leeds|madrid|helsinki [--hasPlantingDates]
// Any field of `GardenScenario` can be replaced, as in --gardenPath FILE --lat=-37.8 --lng 145.
import { parseArgs } from 'node:util';
import { languageSchema, soilTypeSchema } from '@plotling/contract';
import { z } from 'zod';
import { formatGardenYear } from './format-year';
import { GARDEN_NAMES, getScenario } from './scenarios';
import { simulateGardenYear } from './simulation';

const optionsSchema = z.object({
  data: z.string(),
  garden: z.enum(GARDEN_NAMES).default('leeds'),
  gardenPath: z.string().optional(),
  weatherPath: z.string().optional(),
  language: languageSchema.optional(),
  soilType: soilTypeSchema.optional(),
  lat: z.coerce.number().optional(),
  lng: z.coerce.number().optional(),
  year: z.coerce.number().optional(),
  offsetC: z.coerce.number().optional(),
  hasPlantingDates: z.boolean().optional(),
});

const { values } = parseArgs({
  options: {
    ...Object.fromEntries(
      Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }]),
    ),
    hasPlantingDates: { type: 'boolean' },
  },
});
const { data, garden, ...overrides } = optionsSchema.parse(values);
const year = await simulateGardenYear({ ...getScenario(data, garden), ...overrides });
console.log(formatGardenYear(year));
