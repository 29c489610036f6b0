import { useTranslation } from 'react-i18next';
import { LinkRow } from '..';
import { useGuidesById } from '../../hooks/queries/guides';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface GuideLinkProps {
  guideId: string;
  /** Called before the guide opens, for example to close a sheet. */
  onNavigate?(): void;
}

/** A row with the guide's title that opens it. */
export function GuideLink({ guideId, onNavigate }: GuideLinkProps) {
  const { t } = useTranslation('guides');
  const navigation = useAppNavigation();
  const title = useGuidesById().data?.get(guideId)?.title;

  function openGuide() {
    onNavigate?.();
    navigation.push('Guide', { guideId });
  }

  return <LinkRow label={title ?? t('guide')} onPress={openGuide} />;
}
