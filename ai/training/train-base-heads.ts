import { computeEncoderId } from '../../apps/api/src/adapters/recognizer/encoder';
import { averageVectors } from '../../apps/api/src/adapters/recognizer/vectors';
import type { Measurement } from '../eval/measurement';
import type { LabeledPhoto } from '../photo-labels';
import { calibrateConditionHead, fitConditionHead } from './condition-head';
import type { TrainedHeads } from './head-files';
import { encodePhotos, normalizePhoto, type TrainingOptions } from './photo-encoding';
import { trainPlantFilter } from './plant-filter';
import { calibrateSpeciesHead, fitSpeciesHead } from './species-head';
import { listTrainableSpecies, MIN_SPECIES_PHOTO_COUNT } from './species-samples';

/** Trains all heads from scratch, and measures them with each source left out in turn. */
export async function trainBaseHeads(
  labeledPhotos: LabeledPhoto[],
  options: TrainingOptions,
): Promise<{ heads: TrainedHeads; measurements: Measurement[] }> {
  const speciesPhotos = labeledPhotos.filter(({ kind }) => kind === 'species');
  if (listTrainableSpecies(speciesPhotos, 2).length === 0) {
    throw new Error(
      `Calibration needs a species that has a care sheet and ${MIN_SPECIES_PHOTO_COUNT} photos ` +
        'from at least 2 sources',
    );
  }
  const encodedPhotos = await encodePhotos(labeledPhotos, options);
  const featureMean = averageVectors(
    encodedPhotos.filter(({ kind }) => kind !== 'not-plant').map(({ features }) => features),
  );
  const photos = encodedPhotos.map((photo) => normalizePhoto(photo, featureMean));

  const plants = trainPlantFilter(photos);
  options.onProgress?.('Training the condition head');
  const condition = calibrateConditionHead(await fitConditionHead(photos));
  options.onProgress?.('Training the species head');
  const species = calibrateSpeciesHead(await fitSpeciesHead(photos), plants.rejectedPaths);

  return {
    heads: {
      manifest: {
        encoderId: await computeEncoderId(options.files),
        species: species.speciesNames,
        conditions: condition.conditions,
        speciesCalibration: species.calibration,
        conditionScale: condition.scale,
        plantFilter: plants.plantFilter,
      },
      featureMean,
      speciesWeights: species.weights,
      conditionWeights: condition.weights,
      speciesMeans: species.means,
    },
    measurements: [...species.measurements, ...plants.measurements, ...condition.measurements],
  };
}
