import { accountTriggers } from './account.triggers';
import { communityTriggers } from './community.triggers';
import { gardenTriggers } from './garden.triggers';

/** The current definitions. As with entities, a change takes effect through a migration. */
export const triggers = [...accountTriggers, ...gardenTriggers, ...communityTriggers];
