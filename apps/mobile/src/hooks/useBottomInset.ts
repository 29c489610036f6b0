import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';

/** Bottom padding that keeps content clear of the home bar and, on a dock screen, of the dock. */
export function useBottomInset(): number {
  const hasDock = use(BottomTabBarHeightContext) !== undefined;
  const dockHeight = hasDock ? sizes.dock + spacing.md : 0;
  return useSafeAreaInsets().bottom + dockHeight + spacing.xl;
}
