import type { Exposure } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CachedPhoto, Icon, Tag, Touchable } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { LookalikeNotice } from '../care-sheet/LookalikeNotice';
import { ToxicityGrid } from '../care-sheet/ToxicityGrid';
import { styles as cardStyles } from '../scan/styles/CandidateCard.styles';
import type { ChecklistRow } from './film-checklist';
import { styles } from './styles/ChecklistItem.styles';

interface ChecklistItemProps {
  row: ChecklistRow;
  exposure: Exposure;
  isChecked: boolean;
  onToggle(): void;
}

export function ChecklistItem({ row, exposure, isChecked, onToggle }: ChecklistItemProps) {
  const { t } = useTranslation(['film', 'scan', 'plants']);
  const { formatPercent } = useFormatters();
  const { careSheet, confidence } = row.candidate;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onToggle}
      style={[cardStyles.card, isChecked && styles.checkedCard]}
    >
      <View style={styles.summary}>
        <CachedPhoto
          photo={row.photo}
          size="thumbnail"
          label={t('plants:detail.photo', { name: careSheet.commonName })}
          style={styles.photo}
        />
        <View style={styles.texts}>
          <AppText variant="heading">{careSheet.commonName}</AppText>
          <AppText variant="caption" color="secondary">
            {t('scan:confidence', { percent: formatPercent(confidence) })}
          </AppText>
          {row.isInGarden ? (
            <Tag tone="water" label={t('alreadyInGarden')} />
          ) : (
            <Tag tone="neutral" label={t(`plants:exposures.${exposure}.label`)} />
          )}
        </View>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'primary' : 'controlBorder'}
        />
      </View>
      <LookalikeNotice species={careSheet} />
      <ToxicityGrid toxicity={careSheet.toxicity} />
    </Touchable>
  );
}
