import type { Plant } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GlassAction, PlantSprite, QueryPage, Scene, SceneText, SpeechBox } from '../../components';
import { terraceImages } from '../../constants/art';
import { usePlant } from '../../hooks/queries/plants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGardenToday } from '../../hooks/useGardenToday';
import { useGardenSeason } from '../../hooks/useGardenSeason';
import { useSky } from '../../hooks/useSky';
import { AddPhotoSheet } from './AddPhotoSheet';
import { PlantActions } from './PlantActions';
import { PlantCards } from './PlantCards';
import { styles } from './styles/PlantDetailScreen.styles';
import { usePlantState } from './usePlantState';

/** Longer names break mid-word between the corner buttons at the large size. */
const MAX_LARGE_NAME_LENGTH = 11;
const SPRITE_WIDTH_RATIO = 0.49;

export function PlantDetailScreen({ route }: StaticScreenProps<{ plantId: string }>) {
  const { t } = useTranslation('plants');
  const plantQuery = usePlant(route.params.plantId);

  return (
    <QueryPage title={t('detail.title')} query={plantQuery}>
      {(plant) => <PlantScene plant={plant} />}
    </QueryPage>
  );
}

function PlantScene({ plant }: { plant: Plant }) {
  const { t } = useTranslation('plants');
  const navigation = useAppNavigation();
  const photoSheet = useDisclosure();
  const { width } = useWindowDimensions();
  const sky = useSky();
  const season = useGardenSeason();
  const today = useGardenToday();
  const nameVariant = plant.commonName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title';
  const { mood } = usePlantState(plant, today);
  const speechMood = mood === 'sick' && plant.isWorsening ? 'worsening' : mood;

  return (
    <Scene
      sky={sky}
      landscape={terraceImages[season]}
      toolbar={{
        title: plant.commonName,
        onBack: navigation.goBack,
        action: (
          <GlassAction
            size="small"
            icon="pencil"
            label={t('form.editTitle')}
            onPress={() => navigation.navigate('EditPlant', { plantId: plant.id })}
          />
        ),
      }}
      skyContent={
        <View style={styles.name}>
          <SceneText role="heading" variant={nameVariant} isCentered>
            {plant.commonName}
          </SceneText>
        </View>
      }
      landscapeContent={
        <>
          <View style={styles.portrait}>
            <SpeechBox text={t(`detail.speech.${speechMood}`)} />
            <PlantSprite plant={plant} mood={mood} size={width * SPRITE_WIDTH_RATIO} />
          </View>
          <PlantActions plant={plant} onAddPhoto={photoSheet.open} />
        </>
      }
    >
      <PlantCards plant={plant} today={today} onAddPhoto={photoSheet.open} />
      <AddPhotoSheet
        plantId={plant.id}
        isVisible={photoSheet.isOpen}
        onOpen={photoSheet.open}
        onClose={photoSheet.close}
      />
    </Scene>
  );
}
