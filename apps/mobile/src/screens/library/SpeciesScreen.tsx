import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Header, Page, QueryPage } from '../../components';
import { CareSheetCards } from '../../components/care-sheet/CareSheetCards';
import { SpeciesHeading } from '../../components/care-sheet/SpeciesHeading';
import { ProvenanceNote } from '../../components/guides/ProvenanceNote';
import { useSpecies } from '../../hooks/queries/species';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function SpeciesScreen({ route }: StaticScreenProps<{ speciesName: string }>) {
  const { speciesName } = route.params;
  const { t } = useTranslation(['care', 'plants']);
  const navigation = useAppNavigation();
  const speciesQuery = useSpecies(speciesName);

  return (
    <QueryPage title={t('title')} query={speciesQuery}>
      {(species) => (
        <Page
          header={<Header title={t('title')} onBack={navigation.goBack} />}
          footer={
            <Button
              label={t('plants:add.submit')}
              onPress={() => navigation.navigate('NewPlant', { speciesName, species })}
            />
          }
        >
          <Card>
            <SpeciesHeading
              appearance={species}
              commonName={species.commonName}
              speciesName={species.scientificName ?? speciesName}
            />
          </Card>
          <CareSheetCards speciesName={speciesName} />
          <ProvenanceNote />
        </Page>
      )}
    </QueryPage>
  );
}
