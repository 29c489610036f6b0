import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { colors } from '../constants/theme';
import { useIdempotencyKey } from '../hooks/useIdempotencyKey';
import { removeSentText, saveDraft, useDraftStore } from '../stores/draft-store';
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
  confirmSend,
  onSend,
}: MessageComposerProps) {
  const { t } = useTranslation();
  const draft = useDraftStore((drafts) => drafts[draftKey] ?? '');
  const { idempotencyKey, renewKey } = useIdempotencyKey();
  const [isSending, startSending] = useTransition();

  const text = draft.trim();
  const isTooLong = text.length > maxLength;
  const isValid = text !== '' && !isTooLong;

  function changeDraft(newDraft: string) {
    saveDraft(draftKey, newDraft);
    renewKey();
  }

  async function sendDraft() {
    if (confirmSend && !(await confirmSend())) return;
    startSending(async () => {
      const [result] = await Promise.allSettled([onSend({ text, idempotencyKey })]);
      if (result.status === 'rejected') return;
      removeSentText(draftKey, draft);
      renewKey();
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
          value={draft}
          onChangeText={changeDraft}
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
