import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';
import { GlassAction, SceneToolbar } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ContentSheet } from '../../components/moderation/ContentSheet';
import { getGardenTarget, type Showcase } from '../../utils/showcase';

interface GardenToolbarProps {
  garden: Showcase;
  scrollOffset: SharedValue<number>;
}

export function GardenToolbar({ garden, scrollOffset }: GardenToolbarProps) {
  const { t } = useTranslation(['gardenPage', 'moderation']);
  const navigation = useAppNavigation();
  const menu = useDisclosure();

  const action =
    garden.access === 'owner' ? (
      <GlassAction
        size="small"
        icon="create-outline"
        label={t('edit.title')}
        onPress={() => navigation.navigate('EditGardenPage')}
      />
    ) : (
      <GlassAction
        size="small"
        icon="ellipsis-horizontal"
        label={t('moderation:menu.title')}
        onPress={menu.open}
      />
    );

  return (
    <>
      <SceneToolbar
        title={garden.name}
        action={action}
        scrollOffset={scrollOffset}
        onBack={navigation.goBack}
      />
      <ContentSheet
        {...getGardenTarget(garden)}
        isVisible={menu.isOpen}
        onClose={menu.close}
        onRemoved={navigation.goBack}
      />
    </>
  );
}
