import type { Task } from '@plotling/contract';
import { View } from 'react-native';
import { AppText, Icon } from '../../components';
import { CompleteAllButton } from './CompleteAllButton';
import { styles } from './styles/Heading.styles';

export function ZoneHeading({
  zone,
  tasks,
  today,
}: {
  zone: string;
  tasks: Task[];
  today: string;
}) {
  return (
    <View style={styles.zone}>
      <View style={styles.zoneName}>
        <Icon name="location-outline" size={16} color="secondary" />
        <AppText role="heading" variant="captionStrong" color="secondary" style={styles.text}>
          {zone}
        </AppText>
      </View>
      <CompleteAllButton groupName={zone} tasks={tasks} today={today} />
    </View>
  );
}
