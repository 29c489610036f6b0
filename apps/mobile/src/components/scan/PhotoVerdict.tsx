import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, TapedPhoto } from '..';
import type { LocalPhoto } from '../../utils/local-photo';
import { styles } from './styles/PhotoVerdict.styles';
import { useFitsColumn } from '../../hooks/scan/useFitsColumn';

/** The photo, the gap beside it and the page's gutters. */
const RESERVED_WIDTH = 200;

interface PhotoVerdictProps {
  photo: LocalPhoto;
  title: string;
  children: ReactNode;
}

/** The analyzed photo, with the result beside it. */
export function PhotoVerdict({ photo, title, children }: PhotoVerdictProps) {
  const { t } = useTranslation('scan');
  const fitsColumn = useFitsColumn(title, RESERVED_WIDTH);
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
