import { EditPostScreen } from './EditPostScreen';
import { NewPostScreen } from './NewPostScreen';
import { PostScreen } from './PostScreen';

export const postRoutes = { Post: PostScreen, NewPost: NewPostScreen, EditPost: EditPostScreen };
