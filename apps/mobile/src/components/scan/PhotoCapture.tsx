import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  NeedsConnection,
  Notice,
  Page,
  PhotoSourceButtons,
  TapedPhoto,
  WaitingBar,
} from '..';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PhotoAnalysis } from '../../hooks/usePhotoAnalysis';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { getErrorCode, isConnectionErrorCode } from '../../services/api-error';
import { PhotoGuide, type PhotoGuideProps } from './PhotoGuide';
import { ReconnectNotice } from './ReconnectNotice';

interface PhotoCaptureProps<Result> {
  header: ReactNode;
  analysis: PhotoAnalysis<Result>;
  guide: PhotoGuideProps;
  waitingCaption: string;
}

/** The steps before a result: the photo guide, the wait, and a failure with its retry. */
export function PhotoCapture<Result>({
  header,
  analysis,
  guide,
  waitingCaption,
}: PhotoCaptureProps<Result>) {
  const { t } = useTranslation(['scan', 'common', 'errors']);
  const isOnline = useIsOnline();
  const picker = usePhotoPicker(analysis.mutate);
  const localPhoto = analysis.variables;

  if (!localPhoto) {
    return (
      <Page header={header} footer={isOnline && <PhotoSourceButtons picker={picker} />}>
        {isOnline ? <PhotoGuide {...guide} /> : <NeedsConnection />}
      </Page>
    );
  }

  const errorCode = getErrorCode(analysis.error);
  const isAwaitingConnection = !isOnline && isConnectionErrorCode(errorCode);
  const footer = analysis.isError ? (
    <>
      <Button
        icon="refresh"
        label={t('common:actions.retry')}
        onPress={() => analysis.mutate(localPhoto)}
      />
      <Button variant="outline" label={t('retake')} onPress={analysis.reset} />
    </>
  ) : (
    <Button variant="outline" label={t('common:actions.cancel')} onPress={analysis.reset} />
  );

  return (
    <Page header={header} footer={footer}>
      {isAwaitingConnection && <ReconnectNotice />}
      {analysis.isError && !isAwaitingConnection && (
        <Notice tone="danger" title={t(`errors:${errorCode}`)} message={t('photoKept')} />
      )}
      <TapedPhoto photo={localPhoto} width="86%" label={t('photo')} title={t('photo')} />
      {analysis.isPending && (
        <WaitingBar captions={[t('waiting.upload'), t('waiting.leaves'), waitingCaption]} />
      )}
    </Page>
  );
}
