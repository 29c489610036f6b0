import { MAP_WINDOWS, PIN_TYPES, type MapWindow, type PinType } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SelectionProps } from '../../components';

/** The filter that the map and the list share, with the props of its two controls. */
export function usePinFilter() {
  const { t } = useTranslation('map');
  const [type, setType] = useState<PinType | undefined>();
  const [window, setWindow] = useState<MapWindow>('7d');

  const typeSelection: SelectionProps<PinType | undefined> = {
    label: t('filters.type'),
    options: [undefined, ...PIN_TYPES].map((value) => ({
      value,
      label: t(`filters.${value ?? 'all'}`),
    })),
    value: type,
    onChange: setType,
  };
  const windowSelection: SelectionProps<MapWindow> = {
    label: t('filters.window'),
    options: MAP_WINDOWS.map((value) => ({ value, label: t(`filters.${value}`) })),
    value: window,
    onChange: setWindow,
  };
  return { filter: { type, window }, typeSelection, windowSelection };
}

export type PinFilterState = ReturnType<typeof usePinFilter>;
