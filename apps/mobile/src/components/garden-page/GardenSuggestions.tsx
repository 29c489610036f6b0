import type { VisitedGarden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGardenSuggestions } from '../../hooks/queries/garden-pages';
import { SectionHeading } from '../community/SectionHeading';
import { styles } from '../community/styles/Content.styles';
import { GardenRow } from './GardenRow';

/** Part of a list that shows its own loading, offline and error states. */
export function GardenSuggestions() {
  const { t } = useTranslation('community');
  const { data: suggestions } = useGardenSuggestions();
  if (!suggestions) return null;

  return (
    <>
      <GardenGroup title={t('find.nearby')} gardens={suggestions.nearby} />
      <GardenGroup title={t('find.topRated')} gardens={suggestions.topRated} />
    </>
  );
}

function GardenGroup({ title, gardens }: { title: string; gardens: VisitedGarden[] }) {
  if (gardens.length === 0) return null;

  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <View style={styles.stack}>
        {gardens.map((garden) => (
          <GardenRow key={garden.id} garden={garden} />
        ))}
      </View>
    </>
  );
}
