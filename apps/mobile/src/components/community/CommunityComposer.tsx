import { MessageComposer, type MessageComposerProps } from '..';
import { RulesSheet } from '../moderation/RulesSheet';
import { useRulesGate } from '../../hooks/moderation/useRulesGate';

/** A `MessageComposer` for text that other users read: it asks for the community rules first. */
export function CommunityComposer(props: Omit<MessageComposerProps, 'confirmSend'>) {
  const rulesGate = useRulesGate();

  return (
    <>
      <MessageComposer {...props} confirmSend={rulesGate.confirmRules} />
      <RulesSheet gate={rulesGate} />
    </>
  );
}
