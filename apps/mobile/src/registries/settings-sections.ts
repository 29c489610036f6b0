import type { User } from '@plotling/contract';
import type { ComponentType } from 'react';
import { CommunitySection } from '../screens/moderation/CommunitySection';
import { AboutSection } from '../screens/about/AboutSection';
import { AccountSection } from '../screens/settings/AccountSection';
import { DataSection } from '../screens/settings/DataSection';
import { GardenSection } from '../screens/settings/GardenSection';
import { ProfileSection } from '../screens/settings/ProfileSection';
import { RemindersSection } from '../screens/settings/RemindersSection';
import { UnitsSection } from '../screens/settings/UnitsSection';
import { WateringSection } from '../screens/settings/WateringSection';

/** The cards of Settings, from top to bottom. */
export const SETTINGS_SECTIONS: Record<string, ComponentType<{ user: User }>> = {
  profile: ProfileSection,
  reminders: RemindersSection,
  units: UnitsSection,
  garden: GardenSection,
  watering: WateringSection,
  community: CommunitySection,
  account: AccountSection,
  data: DataSection,
  about: AboutSection,
};
