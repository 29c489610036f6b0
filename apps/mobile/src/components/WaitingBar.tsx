import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { styles } from './styles/ProgressBar.styles';

const CAPTION_INTERVAL_MS = 1800;
const FILL_DURATION_MS = 12_000;
/** The bar never fills, since the remaining time is unknown. */
const MAX_PROGRESS = 0.94;

/** For a wait of unknown length. Shows each caption in turn and stays on the last. */
export function WaitingBar({ captions }: { captions: string[] }) {
  const { t } = useTranslation();
  const [tickCount, setTickCount] = useState(0);
  const caption = captions[Math.min(tickCount, captions.length - 1)] ?? null;
  useAnnouncement(caption);

  useEffect(() => {
    const timer = setInterval(() => setTickCount((count) => count + 1), CAPTION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.captioned}>
      <ProgressBar
        isIndeterminate
        label={t('loading')}
        progress={MAX_PROGRESS}
        transitionMs={FILL_DURATION_MS}
      />
      <AppText variant="heading" color="selected" isCentered>
        {caption}
      </AppText>
    </View>
  );
}
