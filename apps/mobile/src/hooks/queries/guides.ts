import { MS_PER_DAY, type LocalizedGuide, type Snapshot } from '@plotling/contract';
import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_QUERY_OPTIONS } from '../../offline/query-client';
import { createSnapshotQueryOptions } from '../../offline/snapshot-query';
import { fetchGuides, searchGuides } from '../../services/guides';

/** Every guide in the user's language, so that any link to one opens offline. */
export const guidesQueryOptions = {
  ...createSnapshotQueryOptions(['guides', 'list'], fetchGuides),
  staleTime: MS_PER_DAY,
};

function indexGuidesById({ items }: Snapshot<LocalizedGuide>) {
  return new Map(items.map((guide) => [guide.id, guide]));
}

export function useGuidesById() {
  return useQuery({ ...guidesQueryOptions, select: indexGuidesById });
}

export function useGuideSearch(searchText: string) {
  return useQuery({
    queryKey: ['guides', 'search', searchText],
    queryFn: () => searchGuides(searchText),
    ...TRANSIENT_QUERY_OPTIONS,
  });
}
