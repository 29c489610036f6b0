import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function NewListingButton() {
  const { t } = useTranslation('nearby');
  const navigation = useAppNavigation();

  return (
    <IconButton
      variant="filled"
      icon="add"
      label={t('form.newTitle')}
      onPress={() => navigation.navigate('ListingForm')}
    />
  );
}
