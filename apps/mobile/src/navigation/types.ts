import type { StaticParamList } from '@react-navigation/native';
import type { IconName } from '../components';
import type { TranslationKey } from '../locales/i18n';
import type { RootStack } from './RootNavigator';

/** Inferred from each screen's `StaticScreenProps`. */
export type RouteParams = StaticParamList<typeof RootStack>;

type RouteWithoutParams = {
  [Name in keyof RouteParams]: undefined extends RouteParams[Name] ? Name : never;
}[keyof RouteParams];

export interface Destination<Icon = IconName> {
  /** Open it with `CommonActions.navigate`: the types of `navigate` reject a union this large. */
  route: RouteWithoutParams;
  icon: Icon;
  labelKey: TranslationKey;
}
