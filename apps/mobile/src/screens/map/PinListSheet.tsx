import type { PinFilter } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Button, QueryView, Sheet } from '../../components';
import { usePinPreviews } from '../../hooks/queries/map';
import { PinPreviewCard } from './PinPreviewCard';

interface PinListSheetProps {
  filter: PinFilter;
  isVisible: boolean;
  onClose(): void;
}

/** The pins that share one rounded position. */
export function PinListSheet({ filter, isVisible, onClose }: PinListSheetProps) {
  const { t } = useTranslation('map');
  const query = usePinPreviews(filter);

  return (
    <Sheet isVisible={isVisible} title={t('positionTitle')} onClose={onClose}>
      <QueryView query={query}>
        {() => (
          <>
            {query.items.map((preview) => (
              <PinPreviewCard key={preview.id} preview={preview} onOpen={onClose} />
            ))}
            {query.items.length === 0 && <AppText color="secondary">{t('empty.title')}</AppText>}
            {query.hasNextPage && (
              <Button variant="plain" label={t('showMore')} onPress={query.loadNextPage} />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
