import { isFilmTooLong } from '@plotling/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaSourceButtons, NeedsConnection, Notice, Page } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { FilmGuide } from './FilmGuide';
import { useVideoPicker, type LocalVideo } from './useVideoPicker';

interface VideoCaptureProps {
  header: ReactNode;
  onPicked(video: LocalVideo): void;
}

export function VideoCapture({ header, onPicked }: VideoCaptureProps) {
  const { t } = useTranslation('film');
  const isOnline = useIsOnline();
  const [wasTooLong, setWasTooLong] = useState(false);
  const picker = useVideoPicker((video) => {
    if (isFilmTooLong(video.durationSeconds)) setWasTooLong(true);
    else onPicked(video);
  });

  const footer = (
    <>
      {wasTooLong && !picker.failure && <Notice tone="care" message={t('tooLong')} />}
      <MediaSourceButtons mediaType="video" picker={picker} />
    </>
  );

  return (
    <Page header={header} footer={isOnline && footer}>
      {isOnline ? <FilmGuide /> : <NeedsConnection />}
    </Page>
  );
}
