import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { skyImages } from '../constants/art';
import { colors } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import type { Sky } from '../utils/sky';
import { OfflineNotice } from './OfflineNotice';
import { SceneToolbar, type SceneToolbarProps } from './SceneToolbar';
import { styles } from './styles/Scene.styles';

const SHADE_OPACITIES: Record<Sky, number> = {
  clear: 0,
  cloudy: 0.05,
  snow: 0.05,
  dawn: 0.08,
  dusk: 0.16,
  rain: 0.16,
  night: 0.42,
};

interface SceneProps extends Pick<ScrollViewProps, 'refreshControl'> {
  sky: Sky;
  /** From `meadowImages` or `terraceImages`. */
  landscape: number;
  /** Stays at the top while the scene scrolls. */
  toolbar?: SceneToolbarProps;
  skyContent?: ReactNode;
  /** Lays `skyContent` over the landscape's treetops, to leave room for the cards. */
  isCompact?: boolean;
  landscapeContent?: ReactNode;
  /** Laid out on the grass below the landscape. */
  children?: ReactNode;
}

/** The full-bleed frame: the landscape and the cards scroll over a fixed sky. */
export function Scene({
  sky,
  landscape,
  toolbar,
  skyContent,
  isCompact,
  landscapeContent,
  refreshControl,
  children,
}: SceneProps) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const shade = { opacity: SHADE_OPACITIES[sky] };

  return (
    <View style={styles.scene}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.shade, shade]} />
      <View aria-hidden style={styles.sky}>
        <Image source={skyImages[sky]} contentPosition="top" style={StyleSheet.absoluteFill} />
      </View>
      {toolbar && <SceneToolbar {...toolbar} scrollOffset={scrollOffset} />}

      <Animated.ScrollView
        tabIndex={0}
        // Also applies to the buttons of a sheet that a child renders.
        keyboardShouldPersistTaps="handled"
        onScroll={trackScroll}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingTop: top }]}
      >
        <View style={[styles.skyContent, isCompact && styles.compactSkyContent]}>{skyContent}</View>
        <View style={styles.landscape}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Image source={landscape} style={StyleSheet.absoluteFill} />
            <Image
              source={landscape}
              tintColor={colors.shade}
              style={[StyleSheet.absoluteFill, shade]}
            />
          </View>
          {landscapeContent}
        </View>
        <View style={[styles.ground, { paddingBottom: bottomInset }]}>
          <View style={[styles.shade, shade]} />
          <OfflineNotice />
          {children}
        </View>
      </Animated.ScrollView>

      <LinearGradient
        colors={[colors.scrim, colors.transparent]}
        style={[styles.statusBarScrim, { height: top }]}
      />
    </View>
  );
}
