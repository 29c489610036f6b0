import { useTranslation } from 'react-i18next';
import { ListItem, Sprite } from '..';
import { spotImages } from '../../constants/art';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function AskAboutPlantRow({ plantId }: { plantId: string }) {
  const { t } = useTranslation('assistant');
  const navigation = useAppNavigation();

  return (
    <ListItem
      leading={<Sprite source={spotImages.assistant} size={40} />}
      title={t('askAboutPlant')}
      onPress={() => navigation.navigate('Assistant', { plantId })}
    />
  );
}
