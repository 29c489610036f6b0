import { RowGroup } from '..';
import { GuideLink } from './GuideLink';

export function GuideLinksCard({ title, guideIds }: { title: string; guideIds: string[] }) {
  if (guideIds.length === 0) return null;

  return (
    <RowGroup icon="book-outline" title={title}>
      {guideIds.map((guideId) => (
        <GuideLink key={guideId} guideId={guideId} />
      ))}
    </RowGroup>
  );
}
