import type { Task } from '@plotling/contract';
import { View } from 'react-native';
import { AppText, Icon } from '../../components';
import { CompleteAllButton } from './CompleteAllButton';
import { styles } from './styles/Heading.styles';

interface ZoneHeadingProps {
  zone: string;
  date: string;
  tasks: Task[];
  today: string;
}

export function ZoneHeading({ zone, date, tasks, today }: ZoneHeadingProps) {
  return (
    <View style={styles.zone}>
      <View style={styles.zoneName}>
        <Icon name="location-outline" size={16} color="secondary" />
        <AppText role="heading" variant="captionStrong" color="secondary" style={styles.text}>
          {zone}
        </AppText>
      </View>
      <CompleteAllButton groupName={zone} date={date} tasks={tasks} today={today} />
    </View>
  );
}
