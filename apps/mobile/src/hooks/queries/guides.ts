import type { LocalizedGuide, Snapshot } from '@plotling/contract';
import { useQuery } from '@tanstack/react-query';
import { createSnapshotQueryOptions } from '../../offline/snapshot-query';
import { fetchGuides } from '../../services/guides';

/** Every guide in the user's language, so that any link to one opens offline. */
export const guidesQueryOptions = createSnapshotQueryOptions(['guides', 'list'], fetchGuides);

function indexGuidesById({ items }: Snapshot<LocalizedGuide>) {
  return new Map(items.map((guide) => [guide.id, guide]));
}

export function useGuidesById() {
  return useQuery({ ...guidesQueryOptions, select: indexGuidesById });
}
