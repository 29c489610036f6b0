import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, TapedPhoto } from '../../components';
import type { LocalPhoto } from '../../utils/local-photo';
import { styles } from './styles/PhotoVerdict.styles';

/** A longer word breaks in the column beside the photo on a 320-point screen. */
const MAX_COLUMN_WORD_LENGTH = 12;

interface PhotoVerdictProps {
  photo: LocalPhoto;
  title: string;
  children: ReactNode;
}

/** The analyzed photo, with the result beside it. */
export function PhotoVerdict({ photo, title, children }: PhotoVerdictProps) {
  const { t } = useTranslation('scan');
  const { fontScale } = useWindowDimensions();
  const fitsColumn = title
    .split(/[ -]/)
    .every((word) => word.length * fontScale <= MAX_COLUMN_WORD_LENGTH);
  const heading = (
    <AppText role="heading" variant="heading" color="primary" style={styles.title}>
      {title}
    </AppText>
  );

  return (
    <>
      {!fitsColumn && heading}
      <View style={styles.summary}>
        <TapedPhoto photo={photo} width="42%" label={t('photo')} />
        <View style={styles.verdict}>
          {fitsColumn && heading}
          {children}
        </View>
      </View>
    </>
  );
}
