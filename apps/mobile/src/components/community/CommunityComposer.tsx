import { MessageComposer, type MessageComposerProps } from '..';
import { RulesSheet } from '../moderation/RulesSheet';
import { useRulesGate } from '../../hooks/moderation/useRulesGate';
import { SuspensionNotice } from '../moderation/SuspensionNotice';
import { useUser } from '../../hooks/queries/user';

/** A `MessageComposer` for text that other users read: it asks for the community rules first. */
export function CommunityComposer(props: Omit<MessageComposerProps, 'confirmSend'>) {
  const rulesGate = useRulesGate();
  const suspension = useUser().data?.suspension;
  if (suspension) return <SuspensionNotice suspension={suspension} />;

  return (
    <>
      <MessageComposer {...props} isRevisable confirmSend={rulesGate.confirmRules} />
      <RulesSheet gate={rulesGate} />
    </>
  );
}
