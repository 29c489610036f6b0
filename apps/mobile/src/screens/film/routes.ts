import { FilmScreen } from './FilmScreen';

export const filmRoutes = { Film: FilmScreen };
