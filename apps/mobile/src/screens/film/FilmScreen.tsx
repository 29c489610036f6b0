import { StepHeader } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { FilmChecklist } from './FilmChecklist';
import { useFilmAnalysis } from './useFilmAnalysis';
import { VideoCapture } from './VideoCapture';

export function FilmScreen() {
  const navigation = useAppNavigation();
  const film = useFilmAnalysis();
  const header = (
    <StepHeader stepNumber={film.video ? 2 : 1} stepCount={2} onBack={navigation.goBack} />
  );

  return film.video ? (
    <FilmChecklist header={header} film={film} />
  ) : (
    <VideoCapture header={header} onPicked={film.startAnalysis} />
  );
}
