import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, CachedPhoto, Icon, Notice, ProgressBar } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isConnectionErrorCode } from '../../services/api-error';
import { ReconnectNotice } from '../../components/scan/ReconnectNotice';
import type { FilmFrame } from './film-checklist';
import { styles } from './styles/FilmProgress.styles';
import type { FilmAnalysis } from './useFilmAnalysis';

/** The strip of frames, with the progress so far and any frames that are missing. */
export function FilmProgress({ film }: { film: FilmAnalysis }) {
  const { t } = useTranslation(['film', 'common', 'errors']);
  const isOnline = useIsOnline();
  const { frames, isRunning } = film;
  const analyzedCount = frames.filter((frame) => frame.analysis).length;
  const errorCodes = frames.flatMap((frame) => frame.errorCode ?? []);
  const [errorCode] = errorCodes;
  const isAwaitingConnection = !isOnline && errorCodes.some(isConnectionErrorCode);
  const progressText = t('progress', { analyzed: analyzedCount, total: frames.length });

  return (
    <>
      <FrameStrip frames={frames} />
      {isRunning && (
        <View style={styles.progress}>
          <ProgressBar
            label={progressText}
            progress={(analyzedCount + errorCodes.length) / frames.length}
          />
          <AppText variant="label" color="secondary" isCentered>
            {progressText}
          </AppText>
        </View>
      )}
      {isAwaitingConnection && <ReconnectNotice />}
      {errorCode && !isAwaitingConnection && (
        <Notice
          tone={analyzedCount > 0 ? 'care' : 'danger'}
          title={errorCode === 'unreadable' ? t('unreadableFrames') : t(`errors:${errorCode}`)}
          message={progressText}
        >
          {!isRunning && (
            <Button
              icon="refresh"
              label={t('common:actions.retry')}
              onPress={film.resumeAnalysis}
            />
          )}
        </Notice>
      )}
      {!errorCode && !isRunning && analyzedCount < frames.length && (
        <Notice tone="neutral" icon="pause-circle" title={t('stopped')} message={progressText}>
          <Button variant="outline" label={t('resume')} onPress={film.resumeAnalysis} />
        </Notice>
      )}
    </>
  );
}

function FrameStrip({ frames }: { frames: FilmFrame[] }) {
  return (
    <View aria-hidden style={styles.strip}>
      {frames.map(({ timeSeconds, analysis, errorCode }) => (
        <View key={timeSeconds} style={styles.cell}>
          {analysis ? (
            <CachedPhoto photo={analysis.photo} size="thumbnail" label="" style={styles.frame} />
          ) : (
            <View style={[styles.frame, styles.emptyFrame]}>
              {errorCode && <Icon name="alert" size={16} color="reward" />}
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
