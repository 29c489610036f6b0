import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header, Page, Segments } from '../../components';
import { COMMUNITY_SEGMENTS, type CommunitySegmentName } from '../../registries/community-segments';
import { styles } from '../../components/community/styles/Content.styles';
import { useCommunityParams, type CommunityParams } from '../../hooks/community/useCommunityParams';
import { SuspensionNotice } from '../../components/moderation/SuspensionNotice';
import { useUser } from '../../hooks/queries/user';

const SEGMENT_NAMES = Object.keys(COMMUNITY_SEGMENTS) as CommunitySegmentName[];

export function CommunityScreen(_props: StaticScreenProps<CommunityParams>) {
  const { t, i18n } = useTranslation('community');
  const { segment: selectedName, setParams } = useCommunityParams();
  const { Content, HeaderAction } = COMMUNITY_SEGMENTS[selectedName];
  const suspension = useUser().data?.suspension;
  const options = SEGMENT_NAMES.map((value) => ({
    value,
    label: i18n.t(COMMUNITY_SEGMENTS[value].labelKey),
  }));

  return (
    <Page
      isScrollable={false}
      header={
        <Header title={t('title')} action={HeaderAction && !suspension && <HeaderAction />} />
      }
    >
      {suspension && (
        <View style={styles.filterBar}>
          <SuspensionNotice suspension={suspension} />
        </View>
      )}
      <View style={styles.filterBar}>
        <Segments
          label={t('title')}
          options={options}
          value={selectedName}
          onChange={(segment) => setParams({ segment })}
        />
      </View>
      <Content />
    </Page>
  );
}
