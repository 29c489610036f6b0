import { CLIMATE_ZONES, SOIL_TYPES, VISIBILITIES, type Visibility } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components';
import { soilImages } from '../../constants/art';

const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock-closed-outline',
  followers: 'people-outline',
  public: 'earth-outline',
};

export function useGardenOptions() {
  const { t } = useTranslation('garden');

  return {
    soilOptions: SOIL_TYPES.map((value) => ({
      value,
      label: t(`soils.${value}.label`),
      hint: t(`soils.${value}.hint`),
      image: soilImages[value],
    })),
    climateZoneOptions: CLIMATE_ZONES.map((value) => ({
      value,
      label: t(`climateZones.${value}.label`),
      hint: t(`climateZones.${value}.hint`),
    })),
    visibilityOptions: VISIBILITIES.map((value) => ({
      value,
      label: t(`visibilities.${value}.label`),
      hint: t(`visibilities.${value}.hint`),
      icon: VISIBILITY_ICONS[value],
    })),
  };
}
