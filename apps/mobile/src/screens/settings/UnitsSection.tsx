import { userSchema, type User } from '@plotling/contract';
import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { OptionRow, RowGroup } from '../../components';
import { useOwnGarden } from '../../hooks/queries/gardens';
import { useUserPreferences } from '../../hooks/useUserPreferences';

export function UnitsSection({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const { preferences, savePreferences } = useUserPreferences(user);
  const timeZoneOptions = useTimeZoneOptions(user.timeZone);

  return (
    <RowGroup icon="globe-outline" title={t('units.title')}>
      <OptionRow
        label={t('units.timeZone')}
        options={timeZoneOptions}
        value={preferences.timeZone}
        onChange={(timeZone) => savePreferences({ timeZone })}
      />
      <OptionRow
        label={t('units.temperature')}
        options={userSchema.shape.temperatureUnit.options.map((value) => ({
          value,
          label: t(`units.${value}`),
        }))}
        value={preferences.temperatureUnit}
        onChange={(temperatureUnit) => savePreferences({ temperatureUnit })}
      />
      <OptionRow
        label={t('units.measurements')}
        options={userSchema.shape.measurementSystem.options.map((value) => ({
          value,
          label: t(`units.${value}`),
        }))}
        value={preferences.measurementSystem}
        onChange={(measurementSystem) => savePreferences({ measurementSystem })}
      />
    </RowGroup>
  );
}

/** The saved zone, the phone's and the garden's, without duplicates. */
function useTimeZoneOptions(savedTimeZone: string) {
  const { t } = useTranslation('settings');
  const [{ timeZone: deviceTimeZone }] = useCalendars();
  const gardenTimeZone = useOwnGarden().data?.timeZone;

  const hintsByZone = new Map<string, string | undefined>([[savedTimeZone, undefined]]);
  if (deviceTimeZone) hintsByZone.set(deviceTimeZone, t('units.phoneZone'));
  if (gardenTimeZone) hintsByZone.set(gardenTimeZone, t('units.gardenZone'));
  return [...hintsByZone].map(([value, hint]) => ({
    value,
    hint,
    label: value.replaceAll('_', ' '),
  }));
}
