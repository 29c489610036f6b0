import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  advanceDepletion,
  computeExtraterrestrialRadiation,
  computeHargreavesEt0,
  computeRootZone,
  computeStressCoefficient,
  EVAPORATION_MM_PER_MJ,
} from '../../apps/api/src/features/garden/agenda/planner/soil/fao56.rules';
import type { Measurement } from './measurement';
import { measurePassCount } from './report';

interface WorkedExamples {
  example8: Record<'lat' | 'doy' | 'Ra_MJ' | 'Ra_mm', number>;
  example20: Record<'lat' | 'doy' | 'tmin' | 'tmax' | 'Ra_MJ' | 'hargreaves_mm', number>;
  example37: Record<'rootM' | 'p' | 'fieldCapacity' | 'wiltingPoint' | 'TAW' | 'RAW', number> &
    Record<'et0' | 'kc' | 'startDepletion', number> &
    Record<'Ks' | 'endDepletion', number[]>;
}

/** Compares each result with the paper's, at the precision that the paper prints. */
export async function evaluateFao56(dataDirectory: string): Promise<Measurement[]> {
  const json = await readFile(path.join(dataDirectory, 'fao56', 'worked-examples.json'), 'utf8');
  const examples = JSON.parse(json) as WorkedExamples;
  return [
    measurePassCount(
      'example 8, radiation: figures reproduced',
      compareRadiation(examples.example8),
    ),
    measurePassCount(
      'example 20, Hargreaves: figures reproduced',
      compareHargreaves(examples.example20),
    ),
    measurePassCount(
      'example 37, water stress: figures reproduced',
      compareWaterBalance(examples.example37),
    ),
  ];
}

function compareRadiation(example: WorkedExamples['example8']): boolean[] {
  const radiationMj = computeExtraterrestrialRadiation(example.lat, example.doy);
  return [
    isEqualRounded(radiationMj, example.Ra_MJ, 1),
    isEqualRounded(radiationMj * EVAPORATION_MM_PER_MJ, example.Ra_mm, 1),
  ];
}

function compareHargreaves(example: WorkedExamples['example20']): boolean[] {
  const radiationMj = computeExtraterrestrialRadiation(example.lat, example.doy);
  const et0Mm = computeHargreavesEt0(example.tmin, example.tmax, radiationMj);
  return [
    isEqualRounded(radiationMj, example.Ra_MJ, 2),
    isEqualRounded(et0Mm, example.hargreaves_mm, 1),
  ];
}

function compareWaterBalance(example: WorkedExamples['example37']): boolean[] {
  const zone = computeRootZone(example.fieldCapacity - example.wiltingPoint, {
    rootDepthM: example.rootM,
    depletionFraction: example.p,
  });
  const matches = [
    isEqualRounded(zone.totalWaterMm, example.TAW, 0),
    isEqualRounded(zone.readilyAvailableMm, example.RAW, 0),
  ];
  let depletionMm = example.startDepletion;
  for (const [index, expectedDepletionMm] of example.endDepletion.entries()) {
    matches.push(isEqualRounded(computeStressCoefficient(depletionMm, zone), example.Ks[index], 2));
    depletionMm = advanceDepletion(depletionMm, zone, {
      rainMm: 0,
      cropEtMm: example.kc * example.et0,
    });
    matches.push(isEqualRounded(depletionMm, expectedDepletionMm, 1));
  }
  return matches;
}

function isEqualRounded(actual: number, expected: number | undefined, digitCount: number): boolean {
  return actual.toFixed(digitCount) === expected?.toFixed(digitCount);
}
