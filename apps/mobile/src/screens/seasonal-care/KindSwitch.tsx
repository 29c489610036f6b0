import type { OptionalKind } from '@plotling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Sprite, SwitchRow } from '../../components';
import { iconImages } from '../../constants/art';
import { getTaskImage } from '../../constants/task-appearances';
import { styles } from './styles/SeasonalCare.styles';

interface KindSwitchProps {
  kind: OptionalKind;
  value: boolean;
  hint?: string;
  isDisabled?: boolean;
  onChange(value: boolean): void;
  /** Rows below the switch. */
  children?: ReactNode;
}

export function KindSwitch({ kind, children, ...switchProps }: KindSwitchProps) {
  const { t } = useTranslation('agenda');
  const isBlossom = kind === 'blossom';

  return (
    <Card style={styles.kindCard}>
      <SwitchRow
        {...switchProps}
        isFirst
        label={isBlossom ? t('protectBlossom') : t(`taskTypes.${kind}`)}
        leading={
          <Sprite source={isBlossom ? iconImages.snowflake : getTaskImage(kind)} size={32} />
        }
      />
      {children}
    </Card>
  );
}
