import type { Planting } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, CachedPhoto, Icon, Tag, Touchable } from '../../components';
import { LookalikeNotice } from '../../components/care-sheet/LookalikeNotice';
import { ToxicityGrid } from '../../components/care-sheet/ToxicityGrid';
import { styles as cardStyles } from '../../components/scan/styles/CandidateCard.styles';
import { useConfidenceLabel } from '../../hooks/scan/useConfidenceLabel';
import { useFitsColumn } from '../../hooks/scan/useFitsColumn';
import { joinDetails } from '../../utils/details';
import type { ChecklistRow } from './film-checklist';
import { styles } from './styles/ChecklistItem.styles';

/** The photo, the checkbox, the card's padding and the page's gutters. */
const RESERVED_WIDTH = 200;

interface ChecklistItemProps {
  row: ChecklistRow;
  planting: Pick<Planting, 'exposure' | 'isInGround'>;
  isChecked: boolean;
  onToggle(): void;
  onCorrect(): void;
}

export function ChecklistItem({
  row,
  planting,
  isChecked,
  onToggle,
  onCorrect,
}: ChecklistItemProps) {
  const { t } = useTranslation(['film', 'plants', 'scan', 'soil']);
  const getConfidenceLabel = useConfidenceLabel();
  const careSheet = row.careSheet ?? undefined;
  const name = careSheet?.commonName ?? row.species;
  const fitsColumn = useFitsColumn(name, RESERVED_WIDTH);
  const exposureLabel = t(`plants:exposures.${planting.exposure}.label`);
  const containerLabel = planting.isInGround ? t('soil:planting.ground') : t('soil:planting.pot');
  const placeLabel =
    planting.exposure === 'indoor' ? exposureLabel : `${exposureLabel} · ${containerLabel}`;
  const heading = <AppText variant="heading">{name}</AppText>;

  return (
    <View style={[cardStyles.card, styles.card, isChecked && styles.checkedCard]}>
      <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.details}>
        {!fitsColumn && heading}
        <View style={styles.summary}>
          <CachedPhoto
            photo={row.photo}
            size="thumbnail"
            label={t('plants:detail.photo', { name: name })}
            style={styles.photo}
          />
          <View style={styles.texts}>
            {fitsColumn && heading}
            {row.confidence !== null && (
              <AppText variant="caption" color={row.isUncertain ? 'care' : 'secondary'}>
                {joinDetails(
                  getConfidenceLabel(row.confidence),
                  row.isUncertain && t('scan:uncertain.tag'),
                )}
              </AppText>
            )}
            {row.isInGarden ? (
              <Tag tone="water" label={t('alreadyInGarden')} />
            ) : (
              <Tag tone="neutral" label={placeLabel} />
            )}
          </View>
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={26}
            color={isChecked ? 'primary' : 'controlBorder'}
          />
        </View>
        <LookalikeNotice species={careSheet} />
        <ToxicityGrid species={careSheet} />
      </Touchable>
      <Button
        variant="plain"
        icon="pencil"
        label={t('plants:form.changeSpecies')}
        onPress={onCorrect}
      />
    </View>
  );
}
