import { AskGardenersScreen } from './AskGardenersScreen';
import { EditTopicScreen, NewTopicScreen } from './TopicEditor';
import { TopicScreen } from './TopicScreen';

export const forumRoutes = {
  Topic: TopicScreen,
  NewTopic: NewTopicScreen,
  EditTopic: EditTopicScreen,
  AskGardeners: AskGardenersScreen,
};
