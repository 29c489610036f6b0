import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { AppState, type AppStateStatus } from 'react-native';
import { removeErrorToast, showErrorToast } from '../utils/toasts';
import { getErrorCode, isUnavailableError } from '../services/api-error';
import { QueryPersister } from './query-persister';

const STALE_TIME_MS = 30_000;
const TRANSIENT_GC_TIME_MS = 60_000;

/** Spread into a query that has no use offline, such as a search. */
export const TRANSIENT_QUERY_OPTIONS = {
  gcTime: TRANSIENT_GC_TIME_MS,
  meta: { isTransient: true },
};

/** Spread into a query of content that other users change. */
export const LIVE_QUERY_OPTIONS = { ...TRANSIENT_QUERY_OPTIONS, refetchOnMount: 'always' } as const;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount === 0 && getErrorCode(error) === 'network',
    },
    // Offline, a save fails at once and keeps its form, instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (isUnavailableError(error)) query.setState({ data: undefined });
    },
  }),
  mutationCache: new MutationCache({
    onSuccess: () => removeErrorToast(),
    onError: (error, _variables, _context, { meta }) => {
      if (!meta?.hasInlineError) showErrorToast(getErrorCode(error));
    },
  }),
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: new QueryPersister(),
  maxAge: Infinity,
  dehydrateOptions: {
    // The default drops a query whose last refetch failed, which is when its data is needed most.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
    shouldDehydrateMutation: () => false,
  },
};

export function subscribeToDeviceState(): void {
  // By default, NetInfo polls a Google server on iOS to set `isInternetReachable`, which is unused.
  configureNetInfo({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    addNetworkListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    // iOS is `inactive` behind a system dialog or the control centre, while the app is still visible.
    const updateFocus = (state: AppStateStatus) => setFocused(state !== 'background');
    updateFocus(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateFocus);
    return () => subscription.remove();
  });
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
