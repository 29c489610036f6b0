import type { ReactNode } from 'react';
import { Button, DiscardDialog, Header, Page } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';

interface FormPageProps {
  title: string;
  submitLabel: string;
  isSubmitting: boolean;
  guard: DiscardGuard;
  /** Stays in view, above the submit button. */
  notice?: ReactNode;
  onSubmit(): void;
  children: ReactNode;
}

export function FormPage({
  title,
  submitLabel,
  isSubmitting,
  guard,
  notice,
  onSubmit,
  children,
}: FormPageProps) {
  const navigation = useAppNavigation();

  return (
    <Page
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={
        <>
          {notice}
          <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      {children}
      <DiscardDialog guard={guard} isSaving={isSubmitting} />
    </Page>
  );
}
