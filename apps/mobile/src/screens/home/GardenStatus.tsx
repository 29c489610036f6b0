import type { Home } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SceneText, Sprite } from '../../components';
import { iconImages } from '../../constants/art';
import { WEATHER_IMAGES } from '../../constants/weather-images';
import { useAgendaOverview } from '../../hooks/queries/agenda';
import { useFormatters } from '../../hooks/useFormatters';
import { useGardenToday } from '../../hooks/useGardenToday';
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
        <Temperature home={home} />
      </View>
    </View>
  );
}

function Temperature({ home }: { home: Home }) {
  const { t } = useTranslation('home');
  const { formatTemperature } = useUnitFormatters();
  const today = useGardenToday();
  const comingDays = useAgendaOverview().data?.forecast ?? [];
  // Offline, `home.weather` can be that of an earlier day.
  const forecast = [home.weather, ...comingDays].find((day) => day?.date === today);
  if (!forecast || forecast.maxC === null) return null;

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
