import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../constants/theme';
import { QueuedModal, useIsInsideModal } from './QueuedModal';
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
  // A nested overlay closes at once: iOS freezes if its parent unmounts while it is still closing.
  const unmountDelayMs = useIsInsideModal() ? 0 : durationsMs.exit;
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  const isClosing = isMounted && !isVisible;

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => setIsMounted(false), unmountDelayMs);
    return () => clearTimeout(timer);
  }, [isClosing, unmountDelayMs]);

  function requestClose() {
    if (!isClosing) onClose();
  }

  if (!isMounted) return null;
  return (
    <QueuedModal label={label} onClose={requestClose}>
      <OverlayContent isVisible={isVisible} placement={placement} onClose={requestClose}>
        {children}
      </OverlayContent>
    </QueuedModal>
  );
}

function OverlayContent({ isVisible, placement, onClose, children }: Omit<OverlayProps, 'label'>) {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);

  useEffect(() => {
    const duration = isVisible ? durationsMs.enter : durationsMs.exit;
    progress.set(withTiming(isVisible ? 1 : 0, { duration }));
  }, [isVisible, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() =>
    placement === 'bottom'
      ? { transform: [{ translateY: (1 - progress.get()) * height }] }
      : { opacity: progress.get() },
  );

  return (
    <GestureHandlerRootView>
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, styles[placement]]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, !isVisible && styles.closingPanel, panelStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
