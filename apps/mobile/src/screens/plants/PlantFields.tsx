import type { Species, UpdatePlantInput } from '@plotling/contract';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TextField } from '../../components';
import { useGardenToday } from '../../hooks/useGardenToday';
import { ZoneField } from '../../components/plants/ZoneField';
import { IntervalField } from './IntervalField';
import { PlantingFields } from './PlantingFields';

const DATE_FIELDS = ['lastWateredOn', 'plantedOn'] as const;

interface PlantFieldsProps {
  control: Control<UpdatePlantInput>;
  namePlaceholder: string;
  /** Undefined for free text. */
  species: Species | undefined;
  /** Undefined for a new plant. */
  addedOn?: string;
}

/** The fields that adding and editing a plant share. */
export function PlantFields({ control, namePlaceholder, species, addedOn }: PlantFieldsProps) {
  const { t } = useTranslation('plants');
  const today = useGardenToday();

  return (
    <>
      <PlantingFields control={control} species={species} />
      <IntervalField control={control} species={species} addedOn={addedOn ?? today} today={today} />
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
              maxDate={name === 'lastWateredOn' ? today : undefined}
              onChange={onChange}
              onClear={() => onChange(null)}
            />
          )}
        />
      ))}
    </>
  );
}
