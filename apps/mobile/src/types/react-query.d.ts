import type { AppQueryKey } from './query-keys';
import '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: AppQueryKey;
    queryMeta: {
      /** Keeps the result out of the offline cache. */
      isTransient?: boolean;
      /** Keeps one field of the result out of the offline cache. */
      transientField?: string;
    };
    mutationMeta: {
      /** Suppresses the error toast, for a screen that renders the error itself. */
      hasInlineError?: boolean;
    };
  }
}
