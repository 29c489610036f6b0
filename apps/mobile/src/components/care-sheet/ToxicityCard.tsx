import type { CareProfile } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card } from '..';
import { GuideLink } from '../guides/GuideLink';
import { LookalikeNotice } from './LookalikeNotice';
import { styles } from './styles/CareFactCard.styles';
import { ToxicityGrid } from './ToxicityGrid';

export function ToxicityCard({ profile }: { profile?: CareProfile }) {
  const { t } = useTranslation('care');
  const isSafeForAll =
    profile && Object.values(profile.toxicity).every((level) => level === 'safe');

  return (
    <Card title={t('toxicity.title')}>
      <ToxicityGrid species={profile} />
      {profile && <LookalikeNotice species={profile} />}
      {!isSafeForAll && (
        <AppText variant="caption" color="secondary">
          {t('toxicity.advice')}
        </AppText>
      )}
      {Boolean(profile?.safetyGuideIds.length) && (
        <View style={styles.footerLinks}>
          {profile?.safetyGuideIds.map((guideId) => (
            <GuideLink key={guideId} guideId={guideId} />
          ))}
        </View>
      )}
    </Card>
  );
}
