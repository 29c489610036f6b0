import { EditTextScreen } from './EditTextScreen';

export const communityRoutes = { EditText: EditTextScreen };
