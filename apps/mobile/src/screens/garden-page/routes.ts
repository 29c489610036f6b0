import { EditGardenPageScreen } from './EditGardenPageScreen';
import { FindGardensScreen } from './FindGardensScreen';
import { FollowersScreen } from './FollowersScreen';
import { GardenPageScreen, MyPageScreen } from './GardenPageScreen';
import { StoryViewerScreen } from './StoryViewerScreen';

export const gardenPageRoutes = {
  GardenPage: GardenPageScreen,
  MyPage: MyPageScreen,
  EditGardenPage: EditGardenPageScreen,
  StoryViewer: StoryViewerScreen,
  FindGardens: FindGardensScreen,
  Followers: FollowersScreen,
};
