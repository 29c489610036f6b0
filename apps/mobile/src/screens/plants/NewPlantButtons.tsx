import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function NewPlantButtons({ onNavigate }: { onNavigate?(): void }) {
  const { t } = useTranslation(['plants', 'film', 'library']);
  const navigation = useAppNavigation();

  function openScreen(route: 'Scan' | 'Film' | 'SpeciesSearch' | 'Library') {
    onNavigate?.();
    navigation.navigate(route);
  }

  return (
    <>
      <Button icon="camera" label={t('add.scan')} onPress={() => openScreen('Scan')} />
      <Button
        variant="outline"
        icon="videocam-outline"
        label={t('film:title')}
        onPress={() => openScreen('Film')}
      />
      <Button
        variant="outline"
        icon="search"
        label={t('add.byName')}
        onPress={() => openScreen('SpeciesSearch')}
      />
      <Button
        variant="outline"
        icon="book-outline"
        label={t('library:browse')}
        onPress={() => openScreen('Library')}
      />
    </>
  );
}
