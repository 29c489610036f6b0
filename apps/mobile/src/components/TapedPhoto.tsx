import { View, type DimensionValue } from 'react-native';
import { AppText } from './AppText';
import { CachedPhoto, type CachedPhotoProps } from './CachedPhoto';
import { styles } from './styles/TapedPhoto.styles';

interface TapedPhotoProps extends Pick<CachedPhotoProps, 'photo' | 'label' | 'size'> {
  width: DimensionValue;
  title?: string;
  caption?: string;
}

export function TapedPhoto({ width, title, caption, ...photoProps }: TapedPhotoProps) {
  return (
    <View style={[styles.card, { width }]}>
      <CachedPhoto {...photoProps} style={styles.photo} />
      {title !== undefined && (
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
      )}
      {caption !== undefined && (
        <AppText variant="caption" color="secondary" isCentered>
          {caption}
        </AppText>
      )}
      <View style={styles.tape} />
    </View>
  );
}
