import type { Species } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Sprite } from '..';
import { iconImages } from '../../constants/art';
import { useUnitFormatters } from '../../hooks/useUnitFormatters';
import { styles } from './styles/CareSummary.styles';

export function CareSummary({ species }: { species: Species }) {
  const { t } = useTranslation('care');
  const { formatTemperature } = useUnitFormatters();

  return (
    <View style={styles.summary}>
      <SummaryLine
        image={iconImages.drop}
        text={t('summary.watering', { count: species.wateringDays[species.season] })}
      />
      <SummaryLine image={iconImages.sun} text={t(`lightLevels.${species.light}`)} />
      <SummaryLine
        image={iconImages.thermometer}
        text={t('summary.minTemperature', { temperature: formatTemperature(species.minTempC) })}
      />
      {species.isInvasive && <SummaryLine image={iconImages.eye} text={t('invasive')} />}
      {species.isWeed && <SummaryLine image={iconImages.eye} text={t('weed')} />}
    </View>
  );
}

function SummaryLine({ image, text }: { image: number; text: string }) {
  return (
    <View style={styles.line}>
      <Sprite source={image} size={20} />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}
