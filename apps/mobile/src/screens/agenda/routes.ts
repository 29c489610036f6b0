import { NewTaskScreen } from './NewTaskScreen';
import { EditTaskScreen } from './EditTaskScreen';

export const agendaRoutes = { EditTask: EditTaskScreen, NewTask: NewTaskScreen };
