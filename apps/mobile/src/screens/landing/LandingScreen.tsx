import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Button, Card, GlassPill, PlantSprite, Scene, SceneText } from '../../components';
import { meadowImages } from '../../constants/art';
import { useDisclosure } from '../../hooks/useDisclosure';
import { LOCALES } from '../../locales';
import { usePreferencesStore } from '../../stores/preferences-store';
import { LanguageSheet } from '../../components/settings/LanguageSheet';
import { styles } from './styles/LandingScreen.styles';
import { useSignIn } from './useSignIn';

/** In a shorter window, the summary pushes the sign-in button out of view. */
const MIN_SUMMARY_WINDOW_HEIGHT = 700;

export function LandingScreen() {
  const { t } = useTranslation('landing');
  const { nativeName } = LOCALES[usePreferencesStore((state) => state.language)];
  const languageSheet = useDisclosure();
  const signIn = useSignIn();
  const isSummaryVisible = useWindowDimensions().height >= MIN_SUMMARY_WINDOW_HEIGHT;

  return (
    <Scene
      sky="clear"
      landscape={meadowImages.summer}
      skyContent={
        <>
          <View style={styles.language}>
            <GlassPill
              icon="globe-outline"
              label={nativeName}
              accessibilityLabel={t('changeLanguage', { nativeName })}
              onPress={languageSheet.open}
            />
            <LanguageSheet isVisible={languageSheet.isOpen} onClose={languageSheet.close} />
          </View>
          <View style={styles.brand}>
            <SceneText role="heading" variant="wordmark">
              {t('appName')}
            </SceneText>
            <SceneText isCentered>{t('tagline')}</SceneText>
          </View>
        </>
      }
      landscapeContent={
        <View style={styles.plants}>
          <PlantSprite plant={{ growthForm: 'fruiting', accentColor: 'red' }} size={96} />
          <PlantSprite plant={{ growthForm: 'daisy', accentColor: 'yellow' }} size={128} />
          <PlantSprite plant={{ growthForm: 'rose', accentColor: 'pink' }} size={96} />
        </View>
      }
    >
      <Card style={styles.card}>
        {isSummaryVisible && <AppText isCentered>{t('summary')}</AppText>}
        <Button label={t('signIn')} isLoading={signIn.isPending} onPress={signIn.startSignIn} />
        <AppText variant="caption" color="secondary" isCentered>
          {t('signInHint')}
        </AppText>
      </Card>
    </Scene>
  );
}
