import type { ForumTopic, SpeciesSuggestion } from '@plotling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, Icon, Tag } from '../../components';
import { LookalikeNotice } from '../../components/care-sheet/LookalikeNotice';
import { SpeciesHeading } from '../../components/care-sheet/SpeciesHeading';
import { ToxicityGrid } from '../../components/care-sheet/ToxicityGrid';
import { styles } from '../../components/community/styles/Content.styles';
import { useAcceptSuggestion, useWithdrawSuggestion } from '../../hooks/queries/forum';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface SuggestionProps {
  suggestion: SpeciesSuggestion;
}

export function SuggestionCard({
  suggestion,
  children,
}: SuggestionProps & { children: ReactNode }) {
  const { t } = useTranslation('forum');
  const { speciesName, supporterCount, isAccepted } = suggestion;
  const species = suggestion.careSheet ?? undefined;

  return (
    <Card style={styles.card}>
      <View style={styles.footer}>
        <View style={styles.inline}>
          <Icon name="people-outline" size={18} color="primary" />
          <AppText variant="captionStrong" color="primary">
            {t('suggestions.votes', { total: supporterCount })}
          </AppText>
        </View>
        {isAccepted && <Tag label={t('suggestions.accepted')} />}
      </View>
      <SpeciesHeading
        appearance={species}
        commonName={species?.commonName ?? speciesName}
        speciesName={speciesName}
      />
      <LookalikeNotice species={species} />
      <ToxicityGrid species={species} />
      {children}
    </Card>
  );
}

/** Accepts the suggestion, and opens the form that adds the plant to the garden. */
export function AcceptButton({ topic, suggestion }: SuggestionProps & { topic: ForumTopic }) {
  const { t } = useTranslation(['forum', 'plants']);
  const navigation = useAppNavigation();
  const acceptSuggestion = useAcceptSuggestion(topic.id);
  const { speciesName, careSheet, isAccepted } = suggestion;

  function openForm() {
    const photo = topic.photo ?? undefined;
    navigation.navigate('NewPlant', { speciesName, species: careSheet ?? undefined, photo });
  }

  if (isAccepted) {
    return <Button variant="outline" label={t('plants:add.submit')} onPress={openForm} />;
  }
  return (
    <Button
      variant={topic.isIdentified ? 'plain' : 'primary'}
      label={t('suggestions.accept')}
      isLoading={acceptSuggestion.isPending}
      onPress={() => acceptSuggestion.mutate(speciesName, { onSuccess: openForm })}
    />
  );
}

export function WithdrawButton({ replyId }: { replyId: string }) {
  const { t } = useTranslation('forum');
  const withdrawSuggestion = useWithdrawSuggestion();

  return (
    <Button
      variant="plain"
      label={t('suggestions.withdraw')}
      isLoading={withdrawSuggestion.isPending}
      onPress={() => withdrawSuggestion.mutate(replyId)}
    />
  );
}
