import { join } from 'node:path';
import { GRAPH_DIRECTORY } from '../../apps/api/src/adapters/recognizer/onnx-recognizer';
import type { Recognizer } from '../../apps/api/src/adapters/recognizer/recognizer';
import folds from '../model/host-folds/folds.json' with { type: 'json' };
import { type LabeledPhoto, readLabeledPhotos } from '../photo-labels';
import type { Measurement } from './measurement';
import { isLabeledHealthy, isRankedHealthy, type ProblemResult } from './problems';
import { readAsUpload, runRecognizer } from './recognizer-runner';
import { measureRate } from './report';

/** The manifest lists the held-out hosts, so a null `species` selects an unlisted host's prior. */
async function predictWithoutHost(
  recognizer: Recognizer,
  photo: LabeledPhoto,
  signal: AbortSignal,
): Promise<ProblemResult> {
  const image = await readAsUpload(photo.path);
  const query = { species: null, problemCodes: [] };
  return { ...photo, ...(await recognizer.predictProblem(image, query, signal)) };
}

/** Classifies each host as healthy or sick with a condition head that was trained without it. */
export async function evaluateHeldOutHosts(dataDirectory: string): Promise<Measurement[]> {
  const photos = await readLabeledPhotos(dataDirectory, 'dev');
  const results: ProblemResult[] = [];
  for (const { fileName, excludedHosts } of folds) {
    const foldPhotos = photos.filter(
      ({ kind, species }) => kind === 'problem' && species && excludedHosts.includes(species),
    );
    const headPath = join(GRAPH_DIRECTORY, 'host-folds', fileName);
    results.push(...(await runRecognizer(foldPhotos, predictWithoutHost, headPath)));
  }

  const healthy = results.filter(isLabeledHealthy);
  const sick = results.filter((result) => !isLabeledHealthy(result));
  const hosts = [...new Set(results.map(({ species }) => species))].sort();
  return [
    measureRate('Sick plants ranked healthy', sick.map(isRankedHealthy)),
    measureRate('Healthy plants ranked healthy', healthy.map(isRankedHealthy)),
    ...hosts.map((host) =>
      measureRate(
        `Healthy or sick accuracy, ${host}`,
        results
          .filter(({ species }) => species === host)
          .map((result) => isRankedHealthy(result) === isLabeledHealthy(result)),
      ),
    ),
  ];
}
