import { groupMonths, type CarePlanEntry } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, ErrorNotice, LinkRow, Sheet, Touchable } from '../../components';
import { styles as chipStyles } from '../../components/styles/ChipGroup.styles';
import { useRangeFormatters } from '../../hooks/care-sheet/useRangeFormatters';
import { useUpdateCarePlan } from '../../hooks/queries/seasonal-care';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles/SeasonalCare.styles';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** Shows the months of a plant's task, and opens a sheet to change them. */
export function MonthsRow({ plantId, entry }: { plantId: string; entry: CarePlanEntry }) {
  const { t } = useTranslation(['agenda', 'common']);
  const { formatMonth } = useFormatters();
  const { formatWindows } = useRangeFormatters();
  const sheet = useDisclosure();
  const update = useUpdateCarePlan(plantId, { hasInlineError: true });
  const savedMonths = entry.months ?? [];
  const [selectedMonths, setSelectedMonths] = useState(savedMonths);

  function openSheet() {
    setSelectedMonths(savedMonths);
    update.reset();
    sheet.open();
  }

  function saveMonths(months: number[] | null) {
    update.mutate({ kind: entry.kind, months }, { onSuccess: sheet.close });
  }

  function renderMonth(month: number) {
    const otherMonths = selectedMonths.filter((selectedMonth) => selectedMonth !== month);
    const isSelected = selectedMonths.includes(month);
    return (
      <Touchable
        key={month}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => setSelectedMonths(isSelected ? otherMonths : [...otherMonths, month])}
        style={[chipStyles.chip, styles.month, isSelected && chipStyles.selectedChip]}
      >
        <AppText variant="captionStrong" color={isSelected ? 'inverse' : 'icon'} isCentered>
          {formatMonth(month)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <LinkRow
        label={t('plan.months')}
        value={savedMonths.length > 0 ? formatWindows(groupMonths(savedMonths)) : t('repeat.never')}
        onPress={openSheet}
      />
      <Sheet isVisible={sheet.isOpen} title={t('plan.months')} onClose={sheet.close}>
        <View style={[chipStyles.group, chipStyles.wrapping]}>{MONTHS.map(renderMonth)}</View>
        <ErrorNotice error={update.error} />
        <Button
          label={t('common:actions.save')}
          isDisabled={selectedMonths.length === 0}
          isLoading={update.isPending}
          onPress={() => saveMonths(selectedMonths)}
        />
        {entry.hasOwnMonths && (
          <Button
            variant="outline"
            label={t('plan.resetMonths')}
            isDisabled={update.isPending}
            onPress={() => saveMonths(null)}
          />
        )}
      </Sheet>
    </>
  );
}
