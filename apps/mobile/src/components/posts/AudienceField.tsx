import type { Garden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Field, OptionList, SwitchRow } from '..';
import type { Audience } from '../../hooks/queries/posts';
import { useGardenOptions } from '../../hooks/garden-setup/useGardenOptions';

interface AudienceFieldProps {
  value: Audience;
  onChange(audience: Audience): void;
}

export function shouldOfferAudience(garden: Garden): boolean {
  return garden.achievements.postCount === 0 || garden.visibility === 'private';
}

/** The garden's visibility and, for a public garden, whether it is on the map. */
export function AudienceField({ value, onChange }: AudienceFieldProps) {
  const { t } = useTranslation('community');
  const { visibilityOptions } = useGardenOptions();

  return (
    <Field label={t('audience.title')} hint={t('audience.hint')}>
      <OptionList
        label={t('audience.title')}
        options={visibilityOptions}
        value={value.visibility}
        onChange={(visibility) =>
          onChange({ visibility, showOnMap: visibility === 'public' && value.showOnMap })
        }
      />
      {value.visibility === 'public' && (
        <SwitchRow
          label={t('audience.map')}
          hint={t('audience.mapHint')}
          value={value.showOnMap}
          onChange={(showOnMap) => onChange({ visibility: value.visibility, showOnMap })}
        />
      )}
    </Field>
  );
}
