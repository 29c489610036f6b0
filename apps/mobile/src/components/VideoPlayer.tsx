import type { Video } from '@plotling/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showErrorToast } from '../utils/toasts';
import { Icon } from './Icon';
import { styles } from './styles/VideoPlayer.styles';
import { Touchable } from './Touchable';
import { VideoPoster } from './VideoPoster';

/** Shows the poster until it is pressed, so that a list holds no idle decoders. */
export function VideoPlayer({ video }: { video: Video }) {
  const { t } = useTranslation();
  // Keeps the link from the time of the press: a freshly signed one would restart playback.
  const [startedVideo, setStartedVideo] = useState<Video | null>(null);
  const stopPlayback = useCallback(() => setStartedVideo(null), []);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  // A list has recycled this row for another video.
  if (startedVideo && startedVideo.id !== video.id) setStartedVideo(null);

  return (
    <View style={styles.frame}>
      <VideoPoster video={video} style={styles.layer} />
      {startedVideo ? (
        <Playback url={startedVideo.url} onError={stopPlayback} />
      ) : (
        <Touchable
          aria-label={t('video.play')}
          onPress={() => setStartedVideo(video)}
          style={styles.playButton}
        >
          <View style={styles.playDisc}>
            <Icon name="play" size={28} color="primary" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

function Playback({ url, onError }: { url: string; onError(): void }) {
  const player = useVideoPlayer(url);

  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'error') return;
    showErrorToast('network');
    onError();
  });

  // Android clips only a texture view to rounded corners.
  return <VideoView player={player} surfaceType="textureView" style={styles.layer} />;
}
