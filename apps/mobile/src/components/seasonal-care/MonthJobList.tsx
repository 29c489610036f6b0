import type { MonthJob } from '@plotling/contract';
import { ListItem, Sprite } from '..';
import { iconImages } from '../../constants/art';
import { getTaskImage } from '../../constants/task-appearances';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';

/** Each row opens its job's guide. */
export function MonthJobList({ jobs }: { jobs: MonthJob[] }) {
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();

  function describePlants({ plantNames, plantCount }: MonthJob): string | undefined {
    if (plantCount === 0) return undefined;
    const unnamedCount = plantCount - plantNames.length;
    return plantNames.join(', ') + (unnamedCount > 0 ? ` +${formatNumber(unnamedCount)}` : '');
  }

  return jobs.map((job) => (
    <ListItem
      key={job.guideId}
      title={job.title}
      subtitle={describePlants(job)}
      leading={<Sprite source={job.type ? getTaskImage(job.type) : iconImages.flower} size={32} />}
      onPress={() => navigation.navigate('Guide', { guideId: job.guideId })}
    />
  ));
}
