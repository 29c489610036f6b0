import type { DailyForecast, Home } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SceneText, Sprite } from '../../components';
import { iconImages } from '../../constants/art';
import { WEATHER_IMAGES } from '../../constants/weather-images';
import { useFormatters } from '../../hooks/useFormatters';
import { useUnitFormatters } from '../../hooks/useUnitFormatters';
import { getWeatherKind } from '../../utils/sky';
import { styles } from './styles/GardenStatus.styles';

export function GardenStatus({ home }: { home: Home }) {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.status}>
      <SceneText role="heading" variant="title" numberOfLines={2}>
        {home.gardenName}
      </SceneText>
      <View style={styles.counters}>
        <Counter
          image={iconImages.flame}
          value={formatNumber(home.streakDays)}
          label={t('streak', { count: home.streakDays })}
        />
        <Counter
          image={iconImages.coin}
          value={formatNumber(home.score)}
          label={t('score', { count: home.score })}
        />
        {home.weather && <Temperature forecast={home.weather} />}
      </View>
    </View>
  );
}

function Temperature({ forecast }: { forecast: DailyForecast }) {
  const { t } = useTranslation('home');
  const { formatTemperature } = useUnitFormatters();
  if (forecast.maxC === null) return null;

  const weatherKind = getWeatherKind(forecast);
  const temperature = formatTemperature(forecast.maxC);
  return (
    <Counter
      image={weatherKind ? WEATHER_IMAGES[weatherKind] : iconImages.thermometer}
      value={temperature}
      label={t('maxTemperature', { temperature })}
    />
  );
}

function Counter({ image, value, label }: { image: number; value: string; label: string }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.counter}>
      <Sprite source={image} size={26} />
      <SceneText>{value}</SceneText>
    </View>
  );
}
