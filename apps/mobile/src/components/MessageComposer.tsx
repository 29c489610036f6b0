import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { colors } from '../constants/theme';
import { editDraft, removeSentText, replaceDraft, useDraftStore } from '../stores/draft-store';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { styles } from './styles/MessageComposer.styles';
import { Touchable } from './Touchable';

export interface OutgoingMessage {
  text: string;
  idempotencyKey: string;
}

export interface MessageComposerProps {
  /** Identifies the conversation, such as `topic:<id>`. Its draft survives a restart. */
  draftKey: string;
  label: string;
  maxLength: number;
  /** `onSend` applies edited text to the record of an earlier attempt with the same key. */
  isRevisable?: boolean;
  /** Resolves to false to cancel sending. */
  confirmSend?(): Promise<boolean>;
  /** A mutation's `mutateAsync`. The mutation shows its own error, and the draft is then kept. */
  onSend(message: OutgoingMessage): Promise<unknown>;
}

/** A growing input with a send button, for the `footer` of a `Page`. */
export function MessageComposer({
  draftKey,
  label,
  maxLength,
  isRevisable,
  confirmSend,
  onSend,
}: MessageComposerProps) {
  const { t } = useTranslation();
  const draft = useDraftStore((drafts) => drafts[draftKey]);
  const saveDraft = isRevisable ? editDraft : replaceDraft;
  const [isSending, startSending] = useTransition();

  const text = draft?.text.trim() ?? '';
  const isTooLong = text.length > maxLength;
  const isValid = text !== '' && !isTooLong;

  async function sendDraft() {
    if (!draft || (confirmSend && !(await confirmSend()))) return;
    startSending(async () => {
      const [result] = await Promise.allSettled([onSend({ ...draft, text })]);
      if (result.status === 'fulfilled') removeSentText(draftKey, draft.text);
    });
  }

  return (
    <View style={styles.composer}>
      {isTooLong && (
        <FieldError fieldLabel={label} message={t('validation.tooLong', { limit: maxLength })} />
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          value={draft?.text ?? ''}
          onChangeText={(newText) => saveDraft(draftKey, newText)}
          style={[styles.input, isTooLong && styles.invalidInput]}
        />
        <Touchable
          aria-label={t('actions.send')}
          aria-busy={isSending}
          disabled={!isValid || isSending}
          onPress={sendDraft}
          style={[styles.sendButton, !isValid && styles.disabledButton]}
        >
          {isSending ? (
            <ActivityIndicator aria-hidden color={colors.inverse} />
          ) : (
            <Icon name="arrow-up" color={isValid ? 'inverse' : 'secondary'} />
          )}
        </Touchable>
      </View>
    </View>
  );
}
