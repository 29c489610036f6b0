import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Sheet } from '..';
import { useAcceptRules } from '../../hooks/queries/moderation';
import { RuleList } from './RuleList';
import type { RulesGate } from '../../hooks/moderation/useRulesGate';

export function RulesSheet({ gate }: { gate: RulesGate }) {
  const { t } = useTranslation('moderation');
  const acceptRules = useAcceptRules();

  return (
    <Sheet
      isVisible={gate.isPrompting}
      title={t('rules.title')}
      onClose={() => gate.closePrompt(false)}
    >
      <RuleList />
      <ErrorNotice error={acceptRules.error} />
      <Button
        label={t('rules.accept')}
        isLoading={acceptRules.isPending}
        onPress={() => acceptRules.mutate(undefined, { onSuccess: () => gate.closePrompt(true) })}
      />
    </Sheet>
  );
}
