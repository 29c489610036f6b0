import { createReportSchema, type CreateReportInput } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListItem, Sheet } from '..';
import { useUser } from '../../hooks/queries/user';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { BlockStep, type BlockableUser } from './BlockStep';
import { ConfirmationStep, type ConfirmationStepProps } from './ConfirmationStep';
import { ReportForm } from './ReportForm';

type Step = 'menu' | 'report' | 'block' | 'delete';

export interface ContentActions extends Pick<CreateReportInput, 'targetType' | 'targetId'> {
  /** Omit for content that no user wrote; nobody can then be blocked. */
  author?: BlockableUser;
  /** Offers "Edit" to the author. */
  onEdit?(): void;
  /** Offers "Delete" to the author, and to anyone else if `canDelete` is set. */
  deletion?: ConfirmationStepProps['mutation'];
  canDelete?: boolean;
  /** Called when the content was deleted or its author was blocked, unless the screen was left. */
  onRemoved?(): void;
}

interface ContentSheetProps extends ContentActions {
  isVisible: boolean;
  onClose(): void;
}

/** Report and block for other users' content; edit and delete for the user's own. */
export function ContentSheet({
  targetType,
  targetId,
  author,
  onEdit,
  deletion,
  canDelete,
  onRemoved,
  isVisible,
  onClose,
}: ContentSheetProps) {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  const userId = useUser().data?.id;
  const isOwn = author !== undefined && author.id === userId;
  // The form lives here so that a typed note survives closing the sheet.
  const reportForm = useSchemaForm(createReportSchema, { targetType, targetId, note: '' });

  const [step, setStep] = useState<Step>('menu');
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setStep('menu');
  }

  function startEditing() {
    onClose();
    onEdit?.();
  }

  function finishRemoval() {
    onClose();
    if (navigation.isFocused()) onRemoved?.();
  }

  const deletionMessage =
    targetType === 'listing'
      ? `${t('delete.message')} ${t('delete.conversations')}`
      : t('delete.message');

  return (
    <Sheet isVisible={isVisible} title={t(`${step}.title`)} onClose={onClose}>
      {step === 'menu' && (
        <>
          {isOwn && onEdit && (
            <ListItem
              leading={<Icon name="create-outline" />}
              title={t('menu.edit')}
              onPress={startEditing}
            />
          )}
          {!isOwn && (
            <ListItem
              leading={<Icon name="flag-outline" />}
              title={t('report.title')}
              onPress={() => setStep('report')}
            />
          )}
          {!isOwn && author && (
            <ListItem
              leading={<Icon name="ban-outline" color="danger" />}
              title={t('menu.block', { name: author.displayName })}
              onPress={() => setStep('block')}
            />
          )}
          {(isOwn || canDelete) && deletion && (
            <ListItem
              leading={<Icon name="trash-outline" color="danger" />}
              title={t('delete.confirm')}
              onPress={() => setStep('delete')}
            />
          )}
        </>
      )}
      {step === 'report' && <ReportForm form={reportForm} onReported={onClose} />}
      {step === 'block' && author && (
        <BlockStep user={author} onSuccess={finishRemoval} onCancel={onClose} />
      )}
      {step === 'delete' && deletion && (
        <ConfirmationStep
          message={deletionMessage}
          confirmLabel={t('delete.confirm')}
          mutation={deletion}
          onSuccess={finishRemoval}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
