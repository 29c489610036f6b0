import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** One edit changes one place, so it keeps this many characters at the start or at the end. */
const KEPT_EDGE_LENGTH = 3;

export interface Draft {
  text: string;
  /** Stored with the text, so that a retry after leaving the screen creates no second record. */
  idempotencyKey: string;
}

/** Unsent messages by draft key. */
type Drafts = Record<string, Draft | undefined>;

export const useDraftStore = create<Drafts>()(
  persist((): Drafts => ({}), {
    name: 'plotling.drafts',
    version: 2,
    storage: createJSONStorage(() => AsyncStorage),
    // Version 1 stored only the texts.
    migrate: (texts) =>
      Object.fromEntries(
        Object.entries(texts as Record<string, string>).map(([key, text]) => [
          key,
          createDraft(text),
        ]),
      ),
  }),
);

/** Saves `text` as a new message. */
export function replaceDraft(draftKey: string, text: string): void {
  useDraftStore.setState({ [draftKey]: createDraft(text) });
}

/** Saves `text` as the same message, unless it replaces the whole draft. */
export function editDraft(draftKey: string, text: string): void {
  const draft = useDraftStore.getState()[draftKey];
  const isSameMessage =
    draft &&
    (text.startsWith(draft.text.slice(0, KEPT_EDGE_LENGTH)) ||
      text.endsWith(draft.text.slice(-KEPT_EDGE_LENGTH)));
  useDraftStore.setState({ [draftKey]: isSameMessage ? { ...draft, text } : createDraft(text) });
}

/** Keeps whatever was typed while `sentText` was being sent, as a new message. */
export function removeSentText(draftKey: string, sentText: string): void {
  const text = useDraftStore.getState()[draftKey]?.text ?? '';
  replaceDraft(draftKey, text.startsWith(sentText) ? text.slice(sentText.length) : text);
}

export function clearDrafts(): void {
  useDraftStore.setState({}, true);
}

function createDraft(text: string): Draft | undefined {
  return text ? { text, idempotencyKey: randomUUID() } : undefined;
}
