import { NewTaskScreen } from './NewTaskScreen';

export const agendaRoutes = { NewTask: NewTaskScreen };
