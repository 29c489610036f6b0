import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, FactRow, Icon, Touchable } from '..';
import type { CareFact } from '../../hooks/care-sheet/care-fact';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RangeBar } from './RangeBar';
import { styles } from './styles/CareFactCard.styles';

interface CareFactCardProps {
  title: string;
  facts: CareFact[];
  /** Shown below the facts. */
  children?: ReactNode;
}

/** Each fact opens its guide. */
export function CareFactCard({ title, facts, children }: CareFactCardProps) {
  const navigation = useAppNavigation();
  if (facts.length === 0) return null;

  return (
    <Card title={title}>
      {facts.map(({ key, bar, guideId, ...fact }) => (
        <Touchable
          key={key}
          aria-label={[fact.label, fact.value, fact.detail].filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('Guide', { guideId })}
        >
          <View style={styles.row}>
            <View style={styles.fact}>
              <FactRow {...fact} isAccessible={false} />
            </View>
            <Icon name="chevron-forward" size={18} color="secondary" />
          </View>
          {bar && <RangeBar {...bar} />}
        </Touchable>
      ))}
      {children}
    </Card>
  );
}
