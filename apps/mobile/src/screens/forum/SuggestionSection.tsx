import type { ForumTopic } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, QueryView } from '../../components';
import { SectionHeading } from '../../components/community/SectionHeading';
import { styles } from '../../components/community/styles/Content.styles';
import { RulesSheet } from '../../components/moderation/RulesSheet';
import { SpeciesSheet } from '../../components/plants/SpeciesSheet';
import { useRulesGate } from '../../hooks/moderation/useRulesGate';
import { useSetOwnSuggestion, useSuggestions } from '../../hooks/queries/forum';
import { useUser } from '../../hooks/queries/user';
import { useDisclosure } from '../../hooks/useDisclosure';
import { AcceptButton, SuggestionCard, WithdrawButton } from './SuggestionCard';
import { TopicPhotos } from './TopicPhotos';

/** The species suggested for an identification topic. Others agree, and its author accepts one. */
export function SuggestionSection({ topic }: { topic: ForumTopic }) {
  const { t } = useTranslation(['forum', 'scan']);
  const isAuthor = useUser().data?.id === topic.authorId;
  const suggestionsQuery = useSuggestions(topic.id);
  const setSuggestion = useSetOwnSuggestion(topic.id);
  const rulesGate = useRulesGate();
  const sheet = useDisclosure();

  async function suggestSpecies(speciesName: string) {
    if (await rulesGate.confirmRules()) setSuggestion.mutate(speciesName);
  }

  return (
    <>
      <SectionHeading>{t('suggestions.title')}</SectionHeading>
      <QueryView query={suggestionsQuery}>
        {(suggestions) => (
          <View style={styles.stack}>
            {suggestions.map((suggestion) => (
              <SuggestionCard key={suggestion.speciesName} suggestion={suggestion}>
                {isAuthor && <AcceptButton topic={topic} suggestion={suggestion} />}
                {suggestion.ownReplyId && <WithdrawButton replyId={suggestion.ownReplyId} />}
                {!isAuthor && !suggestion.ownReplyId && (
                  <Button
                    variant="outline"
                    icon="checkmark"
                    label={t('suggestions.agree')}
                    isDisabled={setSuggestion.isPending}
                    onPress={() => suggestSpecies(suggestion.speciesName)}
                  />
                )}
              </SuggestionCard>
            ))}
            <AppText variant="caption" color="secondary">
              {suggestions.length > 0 ? t('suggestions.safetyNote') : t('suggestions.empty')}
            </AppText>
            {!isAuthor && (
              <Button
                icon="search"
                label={t('suggestions.add')}
                isLoading={setSuggestion.isPending}
                onPress={sheet.open}
              />
            )}
          </View>
        )}
      </QueryView>
      <SpeciesSheet
        isVisible={sheet.isOpen}
        title={t('suggestions.add')}
        placeholder={<TopicPhotos topic={topic} />}
        onSelect={suggestSpecies}
        onClose={sheet.close}
      />
      <RulesSheet gate={rulesGate} />
    </>
  );
}
