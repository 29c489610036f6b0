import '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the result out of the offline cache. */
      isTransient?: boolean;
      /** Keeps one field of the result out of the offline cache. */
      transientField?: string;
    };
    mutationMeta: {
      /** Query keys to invalidate on success. The default is every query. */
      invalidates?: readonly (readonly unknown[])[];
      /** Suppresses the error toast, for a screen that renders the error itself. */
      hasInlineError?: boolean;
    };
  }
}
