import { useState } from 'react';
import { useUser } from '../queries/user';

interface PendingPrompt {
  resolve(isAccepted: boolean): void;
}

/** Asks for the community rules before the user's first content. Render it in a `RulesSheet`. */
export function useRulesGate() {
  const hasAcceptedRules = useUser().data?.hasAcceptedRules;
  const [prompt, setPrompt] = useState<PendingPrompt | null>(null);

  /** Resolves to true once the rules are accepted, and to false if the user closes the sheet. */
  async function confirmRules(): Promise<boolean> {
    return hasAcceptedRules || new Promise<boolean>((resolve) => setPrompt({ resolve }));
  }

  function closePrompt(isAccepted: boolean) {
    prompt?.resolve(isAccepted);
    setPrompt(null);
  }

  return { isPrompting: prompt !== null, confirmRules, closePrompt };
}

export type RulesGate = ReturnType<typeof useRulesGate>;
