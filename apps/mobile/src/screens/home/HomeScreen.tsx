import { RefreshControl, useWindowDimensions, View } from 'react-native';
import { QueryView, Scene, Skeleton } from '../../components';
import { meadowImages } from '../../constants/art';
import { colors } from '../../constants/theme';
import { useHome } from '../../hooks/queries/home';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useGardenSeason } from '../../hooks/useGardenSeason';
import { useSky } from '../../hooks/useSky';
import { HOME_CARDS } from '../../registries/home-cards';
import { BellButton } from '../../components/bell/BellButton';
import { useReminderTaps } from '../../hooks/reminders/useReminderTaps';
import { GardenStatus } from './GardenStatus';
import { Meadow } from './Meadow';
import { ShortcutBar } from './ShortcutBar';
import { styles } from './styles/HomeScreen.styles';
import { useOfflinePrefetch } from './useOfflinePrefetch';

/** On a shorter screen the full sky would push the first task behind the dock. */
const MIN_FULL_SKY_HEIGHT = 740;

export function HomeScreen() {
  const homeQuery = useHome();
  const sky = useSky();
  const season = useGardenSeason();
  const { height } = useWindowDimensions();
  const refreshProps = usePullToRefresh();
  useOfflinePrefetch();
  useReminderTaps();

  return (
    <Scene
      sky={sky}
      landscape={meadowImages[season]}
      isCompact={height < MIN_FULL_SKY_HEIGHT}
      refreshControl={<RefreshControl {...refreshProps} tintColor={colors.inverse} />}
      skyContent={
        <View style={styles.header}>
          <View style={styles.status}>
            {homeQuery.data && <GardenStatus home={homeQuery.data} />}
          </View>
          <BellButton />
        </View>
      }
      landscapeContent={homeQuery.data && <Meadow plants={homeQuery.data.plants} />}
    >
      <ShortcutBar />
      <QueryView query={homeQuery} skeleton={<Skeleton rowCount={1} rowHeight={170} />}>
        {(home) =>
          Object.entries(HOME_CARDS).map(([key, HomeCard]) => <HomeCard key={key} home={home} />)
        }
      </QueryView>
    </Scene>
  );
}
