import { useTranslation } from 'react-i18next';
import { Button, Notice, Page, TapedPhoto } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocalPhoto } from '../../utils/local-photo';
import { DiagnoseHeader } from './DiagnoseHeader';

interface NoProblemResultProps {
  isPlant: boolean;
  localPhoto: LocalPhoto;
  onRetake(): void;
  onReject(): void;
}

export function NoProblemResult({ isPlant, localPhoto, onRetake, onReject }: NoProblemResultProps) {
  const { t } = useTranslation(['diagnose', 'scan', 'common']);
  const navigation = useAppNavigation();

  return (
    <Page
      header={<DiagnoseHeader step="result" onBack={onRetake} />}
      footer={
        <>
          {isPlant ? (
            <Button label={t('common:actions.done')} onPress={navigation.goBack} />
          ) : (
            <Button icon="camera" label={t('scan:retake')} onPress={onRetake} />
          )}
          <Button variant="outline" label={t('describe')} onPress={onReject} />
        </>
      }
    >
      {isPlant ? (
        <Notice
          tone="leaf"
          icon="checkmark-circle"
          title={t('scan:conditions.healthy')}
          message={t('healthy')}
        />
      ) : (
        <Notice tone="care" title={t('scan:notPlant.title')} message={t('notPlant')} />
      )}
      <TapedPhoto photo={localPhoto} width="86%" label={t('scan:photo')} title={t('scan:photo')} />
    </Page>
  );
}
