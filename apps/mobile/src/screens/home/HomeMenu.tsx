import { CommonActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { GlassAction, GlassPill, QueuedModal } from '../../components';
import { durationsMs } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Destination } from '../../navigation/types';
import { MENU_ITEMS } from '../../registries/menu-items';
import { styles } from './styles/HomeMenu.styles';

export function HomeMenu() {
  const { t, i18n } = useTranslation('home');
  const navigation = useAppNavigation();
  const buttonRef = useRef<View>(null);
  /** The area from the top of the screen to the bottom of the button; null while closed. */
  const [menuFrame, setMenuFrame] = useState<ViewStyle | null>(null);

  function openMenu() {
    buttonRef.current?.measureInWindow((x, y, _width, height) =>
      setMenuFrame({ left: x, minHeight: y + height }),
    );
  }

  function closeMenu() {
    setMenuFrame(null);
  }

  function openDestination({ route }: Destination) {
    closeMenu();
    navigation.dispatch(CommonActions.navigate(route));
  }

  return (
    <View ref={buttonRef} collapsable={false} style={styles.button}>
      <GlassAction
        isLabelVisible
        icon="menu"
        label={t('menu')}
        isExpanded={menuFrame !== null}
        onPress={openMenu}
      />
      {menuFrame && (
        <QueuedModal label={t('menu')} onClose={closeMenu}>
          <Pressable aria-hidden tabIndex={-1} onPress={closeMenu} style={styles.scrim} />
          <View onAccessibilityEscape={closeMenu} style={[styles.menu, menuFrame]}>
            {MENU_ITEMS.map((item, index) => (
              <Animated.View
                key={item.route}
                entering={FadeInDown.duration(durationsMs.enter).delay(
                  (MENU_ITEMS.length - 1 - index) * durationsMs.stagger,
                )}
              >
                <GlassPill
                  icon={item.icon}
                  label={i18n.t(item.labelKey)}
                  onPress={() => openDestination(item)}
                />
              </Animated.View>
            ))}
            <GlassAction
              isLabelVisible
              isExpanded
              icon="close"
              label={t('menu')}
              onPress={closeMenu}
            />
          </View>
        </QueuedModal>
      )}
    </View>
  );
}
