import {
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header, Page, Segments } from '../../components';
import { COMMUNITY_SEGMENTS, type CommunitySegmentName } from '../../registries/community-segments';
import { styles } from './styles/Content.styles';

type CommunityParams = { segment: CommunitySegmentName } | undefined;

const SEGMENT_NAMES = Object.keys(COMMUNITY_SEGMENTS) as CommunitySegmentName[];

export function CommunityScreen({ route }: StaticScreenProps<CommunityParams>) {
  const { t, i18n } = useTranslation('community');
  const navigation = useNavigation<NavigationProp<{ Community: CommunityParams }>>();
  const selectedName = route.params?.segment ?? 'following';
  const { Content, HeaderAction } = COMMUNITY_SEGMENTS[selectedName];
  const options = SEGMENT_NAMES.map((value) => ({
    value,
    label: i18n.t(COMMUNITY_SEGMENTS[value].labelKey),
  }));

  return (
    <Page
      isScrollable={false}
      header={<Header title={t('title')} action={HeaderAction && <HeaderAction />} />}
    >
      <View style={styles.filterBar}>
        <Segments
          label={t('title')}
          options={options}
          value={selectedName}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      </View>
      <Content />
    </Page>
  );
}
