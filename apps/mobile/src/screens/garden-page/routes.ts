import { EditGardenPageScreen } from './EditGardenPageScreen';
import { FindGardensScreen } from './FindGardensScreen';
import { FollowersScreen } from './FollowersScreen';
import { GardenPageScreen, MyPageScreen } from './GardenPageScreen';
import { StoryViewerScreen } from './StoryViewerScreen';

export const gardenPageRoutes = {
  GardenPage: { screen: GardenPageScreen, linking: 'gardens/:gardenId([0-9a-f-]{36})' },
  MyPage: MyPageScreen,
  EditGardenPage: EditGardenPageScreen,
  StoryViewer: StoryViewerScreen,
  FindGardens: FindGardensScreen,
  Followers: FollowersScreen,
};
