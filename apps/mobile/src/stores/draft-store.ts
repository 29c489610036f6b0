import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Unsent messages by draft key. */
type Drafts = Record<string, string | undefined>;

export const useDraftStore = create<Drafts>()(
  persist(() => ({}), {
    name: 'plotling.drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function saveDraft(draftKey: string, text: string): void {
  useDraftStore.setState({ [draftKey]: text || undefined });
}

/** Keeps whatever was typed after `sentText` while it was being sent. */
export function removeSentText(draftKey: string, sentText: string): void {
  const draft = useDraftStore.getState()[draftKey];
  if (draft?.startsWith(sentText)) saveDraft(draftKey, draft.slice(sentText.length));
}

export function clearDrafts(): void {
  useDraftStore.setState({}, true);
}
