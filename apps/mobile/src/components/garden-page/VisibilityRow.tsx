import type { Audience, Garden, Visibility } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OptionRow, Sheet } from '..';
import { useGardenOptions } from '../../hooks/garden-setup/useGardenOptions';
import { useDisclosure } from '../../hooks/useDisclosure';
import { needsFollowerChoice } from '../../utils/audience';
import { KeepFollowersSwitch } from '../posts/KeepFollowersSwitch';

interface VisibilityRowProps {
  garden: Garden;
  onChange(changes: Omit<Audience, 'showOnMap'>): void;
}

export function VisibilityRow({ garden, onChange }: VisibilityRowProps) {
  const { t } = useTranslation(['garden', 'gardenPage', 'common']);
  const { visibilityOptions } = useGardenOptions();
  const followerSheet = useDisclosure();
  const [keepFollowers, setKeepFollowers] = useState(true);

  function selectVisibility(visibility: Visibility) {
    if (needsFollowerChoice(garden, visibility)) followerSheet.open();
    else onChange({ visibility });
  }

  function saveFollowerChoice() {
    followerSheet.close();
    onChange({ visibility: 'followers', keepFollowers });
  }

  return (
    <>
      <OptionRow
        label={t('visibility')}
        options={visibilityOptions}
        value={garden.visibility}
        onChange={selectVisibility}
      />
      <Sheet
        isVisible={followerSheet.isOpen}
        title={t('gardenPage:locked.title')}
        onClose={followerSheet.close}
      >
        <KeepFollowersSwitch value={keepFollowers} onChange={setKeepFollowers} />
        <Button label={t('common:actions.save')} onPress={saveFollowerChoice} />
      </Sheet>
    </>
  );
}
