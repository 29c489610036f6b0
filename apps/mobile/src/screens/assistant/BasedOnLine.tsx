import type { AnswerContent } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from './styles/BasedOnLine.styles';

export function BasedOnLine({ plants, region }: AnswerContent['basedOn']) {
  const { t } = useTranslation('assistant');
  const navigation = useAppNavigation();

  return (
    <View role="group" aria-label={t('basedOn')} style={styles.line}>
      <AppText variant="caption" color="secondary">
        {t('basedOn')}
      </AppText>
      {plants.map(({ id, commonName }) =>
        id ? (
          <Touchable
            key={id}
            role="link"
            onPress={() => navigation.navigate('PlantDetail', { plantId: id })}
            style={styles.source}
          >
            <Icon name="leaf" size={14} color="primary" />
            <AppText variant="captionStrong" color="primary" style={[styles.name, styles.link]}>
              {commonName}
            </AppText>
          </Touchable>
        ) : (
          <PlainSource key={commonName} icon="leaf-outline" name={commonName} />
        ),
      )}
      <PlainSource icon="location-outline" name={region} />
    </View>
  );
}

function PlainSource({ icon, name }: { icon: IconName; name: string }) {
  return (
    <View style={styles.source}>
      <Icon name={icon} size={14} color="secondary" />
      <AppText variant="caption" color="secondary" style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}
