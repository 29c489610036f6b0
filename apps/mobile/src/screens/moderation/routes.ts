import { BlockedUsersScreen } from './BlockedUsersScreen';
import { CommunityRulesScreen } from './CommunityRulesScreen';
import { ModerationScreen } from './ModerationScreen';

export const moderationRoutes = {
  CommunityRules: CommunityRulesScreen,
  BlockedUsers: BlockedUsersScreen,
  Moderation: ModerationScreen,
};
