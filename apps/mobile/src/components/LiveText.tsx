import { useState } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText, type AppTextProps } from './AppText';

/** A counter or status whose changes a screen reader speaks. */
export function LiveText({ children: text, ...textProps }: AppTextProps & { children: string }) {
  const [initialText] = useState(text);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && text !== initialText) setHasChanged(true);
  useAnnouncement(hasChanged ? text : null);

  return <AppText {...textProps}>{text}</AppText>;
}
