import { useEffect, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../constants/theme';
import { styles } from './styles/Overlay.styles';

interface OverlayProps {
  isVisible: boolean;
  placement: 'bottom' | 'center';
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** The modal, scrim and transition that `Sheet` and `Dialog` share. */
export function Overlay({ isVisible, placement, label, onClose, children }: OverlayProps) {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);

  // The modal stays mounted until the exit transition ends.
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    if (isVisible) {
      progress.set(withTiming(1, { duration: durationsMs.enter }));
      return;
    }
    progress.set(withTiming(0, { duration: durationsMs.exit }));
    const timer = setTimeout(() => setIsMounted(false), durationsMs.exit);
    return () => clearTimeout(timer);
  }, [isMounted, isVisible, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() =>
    placement === 'bottom'
      ? { transform: [{ translateY: (1 - progress.get()) * height }] }
      : { opacity: progress.get() },
  );
  if (!isMounted) return null;

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
          <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={[styles.container, styles[placement]]}>
          <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
