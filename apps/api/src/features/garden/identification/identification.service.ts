import {
  MIN_CERTAIN_CONFIDENCE,
  type Candidate,
  type CareSheet,
  type Identification,
  type Language,
  type Species,
} from '@plotling/contract';
import type { SpeciesScore } from '../../../adapters/recognizer/recognizer';
import type { Actor, AppContext } from '../../../context';
import { getTranslator } from '../../../lib/translate';
import {
  findCareSheet,
  localizeCareSheet,
  type SpeciesLocale,
} from '../../knowledge/species/species-catalog';
import { getSpeciesLocale } from '../species/species.service';
import { analyzePhoto } from './analysis.service';
import { IdentificationEntity } from './identification.entity';
import { removeSafeLevels } from '../../knowledge/species/toxicity.rules';

export async function createIdentification(
  context: AppContext,
  actor: Actor,
  id: string,
  photoId: string,
): Promise<Identification> {
  const prediction = await analyzePhoto(context, actor, photoId, (recognizer, image, signal) =>
    recognizer.predictSpecies([image], signal),
  );
  const locale = await getSpeciesLocale(context, actor);
  const candidates = prediction.candidates.map((score) => toCandidate(score, locale));
  const careText = candidates[0] ? buildCareText(candidates[0].careSheet, actor.language) : '';

  const identification: IdentificationEntity = {
    id,
    photoId,
    isPlant: prediction.isPlant,
    candidates: prediction.candidates,
    conditionLabel: prediction.condition,
    createdAt: context.clock.now(),
  };
  await context.database.upsert(IdentificationEntity, identification, ['id']);
  return { ...identification, candidates, careText };
}

export function toCandidate(
  { species, confidence }: SpeciesScore,
  locale: SpeciesLocale,
): Candidate {
  const sheet = findCareSheet(species);
  if (!sheet) throw new Error(`recognized species "${species}" has no care sheet`);
  return {
    species,
    confidence,
    isUncertain: confidence < MIN_CERTAIN_CONFIDENCE,
    careSheet: toPhotoSpecies(sheet, locale),
  };
}

/** A photo may show a poisonous plant that only looks like this one, so no level is `safe`. */
export function toPhotoSpecies(sheet: CareSheet, locale: SpeciesLocale): Species {
  return {
    ...localizeCareSheet(sheet, locale),
    toxicity: removeSafeLevels(sheet.toxicity),
    ediblePart: undefined,
  };
}

function buildCareText(species: Species, language: Language): string {
  const translate = getTranslator(language, 'care');
  const watering = translate('watering', { count: species.wateringDays[species.season] });
  return `${watering} ${translate(`light.${species.light}`)}`;
}
