import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_CHROME_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { styles } from './styles/Header.styles';

/** Longer titles do not fit between the side slots of a 320-point screen at the large size. */
const MAX_LARGE_TITLE_LENGTH = 14;

interface HeaderProps {
  title: string;
  onBack?(): void;
  /** One `IconButton` for the left slot of a screen without `onBack`. */
  leadingAction?: ReactNode;
  /** One `IconButton` for the right slot. */
  action?: ReactNode;
}

export function Header({ title, onBack, leadingAction, action }: HeaderProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.slot}>
        {onBack && <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />}
        {leadingAction}
      </View>
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.slot}>{action}</View>
    </View>
  );
}
