import { onlineManager, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Header, Page } from '../components';
import { ErrorState } from '../components/ErrorState';

interface ScreenBoundaryProps {
  onBack?(): void;
  onError?(): void;
  children: ReactNode;
}

/** Replaces children that threw while rendering with an error page that can retry. */
export function ScreenBoundary({ onBack, onError, children }: ScreenBoundaryProps) {
  const { t } = useTranslation('landing');
  const queryClient = useQueryClient();

  // The cause may be a cached reply. The user stays, since the navigator depends on it.
  function resetQueries() {
    if (!onlineManager.isOnline()) return;
    void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'user' });
  }

  return (
    <ErrorBoundary
      onError={onError}
      onReset={resetQueries}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <Page header={<Header title={t('appName')} onBack={onBack} />}>
          <ErrorState error={error} onRetry={resetErrorBoundary} />
        </Page>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
