import { EXPOSURES, MAX_WATERING_INTERVAL_DAYS, type UpdatePlantInput } from '@plotling/contract';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, Field, Segments, Stepper, TextField } from '../../components';
import { useGardenToday } from '../../hooks/useGardenToday';
import { InGroundField } from '../../components/soil/InGroundField';
import { ZoneField } from '../../components/plants/ZoneField';

const DATE_FIELDS = ['lastWateredOn', 'plantedOn'] as const;

interface PlantFieldsProps {
  control: Control<UpdatePlantInput>;
  namePlaceholder: string;
}

/** The fields that adding and editing a plant share. */
export function PlantFields({ control, namePlaceholder }: PlantFieldsProps) {
  const { t } = useTranslation('plants');
  const today = useGardenToday();
  const exposureOptions = EXPOSURES.map((value) => ({
    value,
    label: t(`exposures.${value}.label`),
  }));

  return (
    <>
      <Controller
        control={control}
        name="exposure"
        render={({ field: { value, onChange } }) => (
          <Field label={t('form.exposure')} hint={value && t(`exposures.${value}.hint`)}>
            <Segments
              label={t('form.exposure')}
              options={exposureOptions}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
      <InGroundField control={control} />
      <Controller
        control={control}
        name="wateringEveryDays"
        render={({ field: { value = NaN, onChange }, fieldState }) => (
          <Stepper
            label={t('form.interval')}
            unit={t('form.intervalUnit', { count: value })}
            error={fieldState.error?.message}
            min={1}
            max={MAX_WATERING_INTERVAL_DAYS}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <TextField control={control} name="variety" label={t('form.variety')} enterKeyHint="done" />
      <TextField
        control={control}
        name="commonName"
        label={t('form.name')}
        placeholder={namePlaceholder}
        enterKeyHint="done"
      />
      <ZoneField control={control} />
      {DATE_FIELDS.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value = null, onChange }, fieldState }) => (
            <DateField
              label={t(`form.${name}`)}
              error={fieldState.error?.message}
              value={value}
              initialDate={today}
              maxDate={today}
              onChange={onChange}
              onClear={() => onChange(null)}
            />
          )}
        />
      ))}
    </>
  );
}
