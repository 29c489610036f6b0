import { PIN_TYPES, type Audience, type Garden, type PostKind } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Field, OptionList, SwitchRow } from '..';
import { useGardenOptions } from '../../hooks/garden-setup/useGardenOptions';
import { needsFollowerChoice } from '../../utils/audience';
import { KeepFollowersSwitch } from './KeepFollowersSwitch';

interface AudienceFieldProps {
  garden: Garden;
  /** Undefined until the user changes the garden's saved audience. */
  value: Audience | undefined;
  onChange(audience: Audience): void;
}

/** The garden's visibility and, for a public garden, whether it is on the map. */
export function AudienceField(props: AudienceFieldProps) {
  const { t } = useTranslation('community');
  const { visibilityOptions } = useGardenOptions();
  const { garden, value, onChange } = props;
  const { visibility, showOnMap } = value ?? garden;

  function changeVisibility(newVisibility: Audience['visibility']) {
    onChange({
      visibility: newVisibility,
      showOnMap: newVisibility === 'public' && showOnMap,
      keepFollowers: needsFollowerChoice(garden, newVisibility) ? true : undefined,
    });
  }

  return (
    <Field label={t('audience.title')} hint={t('audience.hint')}>
      <OptionList
        label={t('audience.title')}
        options={visibilityOptions}
        value={visibility}
        onChange={changeVisibility}
      />
      {visibility === 'public' && <MapSwitch {...props} />}
      {value?.keepFollowers !== undefined && (
        <KeepFollowersSwitch
          value={value.keepFollowers}
          onChange={(keepFollowers) => onChange({ ...value, keepFollowers })}
        />
      )}
    </Field>
  );
}

/** Offers only what would keep a new post of `kind` from being seen. */
export function PostAudienceField({ kind, ...props }: AudienceFieldProps & { kind: PostKind }) {
  const { achievements, visibility, showOnMap } = props.garden;
  if (achievements.postCount === 0 || visibility === 'private') return <AudienceField {...props} />;

  const isPinWanted = props.value?.showOnMap || PIN_TYPES.some((type) => type === kind);
  return visibility === 'public' && !showOnMap && isPinWanted ? <MapSwitch {...props} /> : null;
}

function MapSwitch({ garden, value, onChange }: AudienceFieldProps) {
  const { t } = useTranslation('community');

  return (
    <SwitchRow
      label={t('audience.map')}
      hint={t('audience.mapHint')}
      value={(value ?? garden).showOnMap}
      onChange={(showOnMap) => onChange({ visibility: 'public', showOnMap })}
    />
  );
}
