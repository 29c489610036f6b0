import {
  MIN_CERTAIN_CONFIDENCE,
  type Candidate,
  type CareSheet,
  type CreateIdentificationInput,
  type Identification,
  type Language,
  type Species,
} from '@plotling/contract';
import type { SpeciesScore } from '../../../adapters/recognizer/recognizer';
import type { Actor, AppContext } from '../../../context';
import { getTranslator } from '../../../lib/translate';
import { readOwnPhoto } from '../../account/media/photo.service';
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
  { photoId, extraPhotoIds = [] }: CreateIdentificationInput,
): Promise<Identification> {
  const prediction = await analyzePhoto(
    context,
    actor,
    photoId,
    async (recognizer, image, signal) => {
      const extraImages = await Promise.all(
        extraPhotoIds.map((extraPhotoId) => readOwnPhoto(context, actor, extraPhotoId)),
      );
      return recognizer.predictSpecies([image, ...extraImages], signal);
    },
  );
  const locale = await getSpeciesLocale(context, actor);
  const candidates = prediction.candidates.map((score) => toCandidate(score, locale));
  const bestSheet = candidates[0]?.careSheet;
  const careText = bestSheet ? buildCareText(bestSheet, actor.language) : '';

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
  return {
    species,
    confidence,
    isUncertain: confidence < MIN_CERTAIN_CONFIDENCE,
    careSheet: findPhotoSpecies(species, locale),
  };
}

export function findPhotoSpecies(speciesName: string, locale: SpeciesLocale): Species | null {
  const sheet = findCareSheet(speciesName);
  return sheet ? toPhotoSpecies(sheet, locale) : null;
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
