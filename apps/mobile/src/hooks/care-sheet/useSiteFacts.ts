import type { CareProfile } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { iconImages, soilImages } from '../../constants/art';
import { useGuidesById } from '../queries/guides';
import { useFormatters } from '../useFormatters';
import { useUnitFormatters } from '../useUnitFormatters';
import type { CareFact } from './care-fact';
import { useRangeFormatters } from './useRangeFormatters';

const MAX_AXIS_TEMPERATURE_C = 40;
const AXIS_STEP_C = 10;
const HUMIDITY_AXIS = { min: 0, max: 100 };

/** The light, soil, air and cold that a plant takes. A fact that does not apply is undefined. */
export function useSiteFacts(profile: CareProfile) {
  const { t } = useTranslation(['care', 'garden']);
  const { formatPercent } = useFormatters();
  const { formatTemperature } = useUnitFormatters();
  const { formatRange } = useRangeFormatters();
  const guidesById = useGuidesById().data;
  const { minTempC, comfortTempC, humidityPercent, winter, springFrost, guideIdByFact } = profile;
  const formatHumidity = (percent: number) => formatPercent(percent / 100);

  return {
    light: {
      key: 'light',
      image: iconImages.sun,
      tone: 'care',
      label: t('light'),
      value: t(`lightLevels.${profile.light}`),
      guideId: guideIdByFact.light,
    },
    soil: {
      key: 'soil',
      image: soilImages.loam,
      tone: 'leaf',
      label: t('garden:soil'),
      value: profile.soils.map((soil) => t(`garden:soils.${soil}.label`)).join(', '),
      guideId: guideIdByFact.soil,
    },
    temperature: {
      key: 'temperature',
      image: iconImages.thermometer,
      tone: 'danger',
      label: t('minTemperature'),
      value: formatTemperature(minTempC),
      guideId: guideIdByFact.temperature,
      ...(comfortTempC && {
        label: t('comfortTemperature'),
        value: formatRange(comfortTempC, formatTemperature),
        detail: t('summary.minTemperature', { temperature: formatTemperature(minTempC) }),
        bar: {
          axis: {
            min: Math.min(0, Math.floor((minTempC - 1) / AXIS_STEP_C) * AXIS_STEP_C),
            max: Math.max(MAX_AXIS_TEMPERATURE_C, comfortTempC.max),
          },
          range: comfortTempC,
          marker: minTempC,
          color: 'grass',
          formatValue: formatTemperature,
        },
      }),
    },
    humidity: humidityPercent && {
      key: 'humidity',
      image: iconImages.cloud,
      tone: 'water',
      label: t('humidity'),
      value: formatRange(humidityPercent, formatHumidity),
      bar: {
        axis: HUMIDITY_AXIS,
        range: humidityPercent,
        color: 'water',
        formatValue: formatHumidity,
      },
      guideId: guideIdByFact.humidity,
    },
    winter: winter && {
      key: 'winter',
      image: iconImages.snowflake,
      tone: 'water',
      label: t('winter'),
      value: t(winter.isHardy ? 'hardy' : 'notHardy'),
      detail: winter.isHardy ? undefined : guidesById?.get(winter.guideId)?.title,
      guideId: winter.guideId,
    },
    springFrost: springFrost && {
      key: 'springFrost',
      image: iconImages.snowflake,
      tone: 'danger',
      label: t(`springFrost.${springFrost.part}`),
      value: t('summary.minTemperature', { temperature: formatTemperature(springFrost.tempC + 1) }),
      guideId: guideIdByFact.springFrost,
    },
  } satisfies Record<string, CareFact | undefined>;
}
