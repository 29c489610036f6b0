import type { AnswerContent } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Tag } from '../../components';
import { styles } from './styles/AnswerBody.styles';

/** Labels the two parts only where a language model has written one of them. */
export function AnswerText({ facts, advice }: Pick<AnswerContent, 'facts' | 'advice'>) {
  const { t } = useTranslation('assistant');
  const paragraphs = facts
    .flatMap((fact) => fact.split('\n'))
    .map((line, index) => (
      <AppText key={index} selectable>
        {line}
      </AppText>
    ));
  if (advice === '') return paragraphs;

  return (
    <>
      <View style={styles.section}>
        <Tag tone="neutral" icon="bulb-outline" label={t('general')} />
        <AppText selectable>{advice}</AppText>
      </View>
      {facts.length > 0 && (
        <Card style={[styles.section, styles.facts]}>
          <Tag icon="shield-checkmark" label={t('checked')} />
          {paragraphs}
        </Card>
      )}
    </>
  );
}
