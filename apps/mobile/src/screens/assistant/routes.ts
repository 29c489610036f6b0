import { AssistantScreen } from './AssistantScreen';

export const assistantRoutes = { Assistant: AssistantScreen };
