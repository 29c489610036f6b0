import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '..';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ContentSheet, type ContentActions } from './ContentSheet';

/** The "Options" button of any reportable content. */
export function ContentMenu(actions: ContentActions) {
  const { t } = useTranslation('moderation');
  const sheet = useDisclosure();
  // The sheet mounts on first use, and unmounts when a list recycles the row for another target.
  const [openedTargetId, setOpenedTargetId] = useState<string>();

  function openSheet() {
    setOpenedTargetId(actions.targetId);
    sheet.open();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="secondary"
        label={t('menu.title')}
        onPress={openSheet}
      />
      {openedTargetId === actions.targetId && (
        <ContentSheet {...actions} isVisible={sheet.isOpen} onClose={sheet.close} />
      )}
    </>
  );
}
