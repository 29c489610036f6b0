import { NewReelScreen } from './NewReelScreen';
import { PostReelScreen } from './PostReelScreen';
import { ReelScreen } from './ReelScreen';
import { StudioScreen } from './StudioScreen';

export const studioRoutes = {
  Studio: StudioScreen,
  NewReel: NewReelScreen,
  Reel: ReelScreen,
  PostReel: PostReelScreen,
};
