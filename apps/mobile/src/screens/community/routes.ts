import { EditTopicScreen, NewTopicScreen } from '../forum/TopicEditor';
import { TopicScreen } from '../forum/TopicScreen';
import { EditGardenPageScreen } from '../garden-page/EditGardenPageScreen';
import { FindGardensScreen } from '../garden-page/FindGardensScreen';
import { FollowersScreen } from '../garden-page/FollowersScreen';
import { GardenPageScreen, MyPageScreen } from '../garden-page/GardenPageScreen';
import { StoryViewerScreen } from '../garden-page/StoryViewerScreen';
import { BlockedUsersScreen } from '../moderation/BlockedUsersScreen';
import { CommunityRulesScreen } from '../moderation/CommunityRulesScreen';
import { ModerationScreen } from '../moderation/ModerationScreen';
import { NewPostScreen } from '../posts/NewPostScreen';
import { PostScreen } from '../posts/PostScreen';
import { EditTextScreen } from './EditTextScreen';

export const communityRoutes = {
  GardenPage: GardenPageScreen,
  MyPage: MyPageScreen,
  EditGardenPage: EditGardenPageScreen,
  StoryViewer: StoryViewerScreen,
  FindGardens: FindGardensScreen,
  Followers: FollowersScreen,
  Post: PostScreen,
  NewPost: NewPostScreen,
  Topic: TopicScreen,
  NewTopic: NewTopicScreen,
  EditTopic: EditTopicScreen,
  EditText: EditTextScreen,
  CommunityRules: CommunityRulesScreen,
  BlockedUsers: BlockedUsersScreen,
  Moderation: ModerationScreen,
};
