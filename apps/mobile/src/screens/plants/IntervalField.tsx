import {
  getAutomaticInterval,
  isEstablishedInGround,
  MAX_WATERING_INTERVAL_DAYS,
  type Species,
  type UpdatePlantInput,
} from '@plotling/contract';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Segments, Stepper } from '../../components';
import { useSoilRuleText } from '../../hooks/soil/useSoilRuleText';

const INITIAL_DAYS_WITHOUT_SHEET = 7;

interface IntervalFieldProps {
  control: Control<UpdatePlantInput>;
  /** Undefined for free text. */
  species: Species | undefined;
  addedOn: string;
  today: string;
}

/** Automatic watering, with what it means for the form's current answers, or a typed interval. */
export function IntervalField({ control, species, addedOn, today }: IntervalFieldProps) {
  const { t } = useTranslation(['soil', 'plants', 'care']);
  const { field, fieldState } = useController({ control, name: 'wateringEveryDays' });
  const values = useWatch({ control });
  const planting = {
    exposure: values.exposure ?? 'open',
    isInGround: values.isInGround ?? false,
    isEstablished: values.isEstablished ?? false,
    potSize: values.potSize ?? null,
    plantedOn: values.plantedOn ?? null,
    addedOn,
  };
  const soilRuleText = useSoilRuleText({
    ...planting,
    isEstablishedInGround: isEstablishedInGround(planting, species, today),
  });
  const automaticDays =
    species && getAutomaticInterval(planting, species, { today, season: species.season });
  const typedDays = field.value ?? null;

  function describeAutomaticWatering(): string {
    if (species?.needsWatering === false) return t('interval.none');
    const lines = [
      automaticDays && t('care:interval', { count: automaticDays }),
      t('interval.seasonal'),
    ];
    return soilRuleText ?? lines.filter(Boolean).join(' · ');
  }

  return (
    <>
      <Field
        label={t('care:watering')}
        hint={typedDays === null ? describeAutomaticWatering() : undefined}
      >
        <Segments
          label={t('care:watering')}
          options={[
            { value: false, label: t('interval.automatic') },
            { value: true, label: t('interval.custom') },
          ]}
          value={typedDays !== null}
          onChange={(isCustom) =>
            field.onChange(
              isCustom ? (typedDays ?? automaticDays ?? INITIAL_DAYS_WITHOUT_SHEET) : null,
            )
          }
        />
      </Field>
      {typedDays !== null && (
        <Stepper
          label={t('plants:form.interval')}
          unit={t('plants:form.intervalUnit', { count: typedDays })}
          error={fieldState.error?.message}
          min={1}
          max={MAX_WATERING_INTERVAL_DAYS}
          value={typedDays}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
