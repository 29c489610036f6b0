import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Icon, ListItem, Page, type IconName } from '../../components';
import { useStepBack } from '../../hooks/useStepBack';
import { DiagnoseHeader } from './DiagnoseHeader';
import type { Question } from './questionnaire';
import { styles } from './styles/SymptomQuestion.styles';

const GROUP_ICONS: Record<string, IconName> = {
  spots: 'color-palette-outline',
  coating: 'cloud-outline',
  pests: 'bug-outline',
  holes: 'restaurant-outline',
  color: 'leaf-outline',
  drooping: 'trending-down-outline',
  growth: 'git-branch-outline',
  rot: 'nutrition-outline',
  ground: 'layers-outline',
};

interface SymptomQuestionProps extends Question {
  onAnswer(code: string): void;
  onBack(): void;
  onRestart(): void;
  onRetake(): void;
}

export function SymptomQuestion({
  question,
  options,
  onAnswer,
  onBack,
  onRestart,
  onRetake,
}: SymptomQuestionProps) {
  const { t } = useTranslation(['diagnose', 'scan']);
  const isFirstQuestion = question === 'group';
  const { leaveScreen } = useStepBack(true, onBack);

  return (
    <Page header={<DiagnoseHeader step="analysis" onBack={onBack} />}>
      <AppText role="heading" variant="title" color="primary">
        {t(`questions.${question}`)}
      </AppText>
      <View style={styles.options}>
        {options.map(({ code, label, detail }) => (
          <ListItem
            key={code}
            title={label}
            subtitle={detail}
            leading={isFirstQuestion && <GroupIcon code={code} />}
            onPress={() => onAnswer(code)}
          />
        ))}
      </View>
      {isFirstQuestion ? (
        <>
          <Button variant="outline" label={t('questions.nothing')} onPress={leaveScreen} />
          <Button
            variant="plain"
            icon="camera-outline"
            label={t('scan:retake')}
            onPress={onRetake}
          />
        </>
      ) : (
        <Button variant="plain" label={t('questions.none')} onPress={onRestart} />
      )}
    </Page>
  );
}

function GroupIcon({ code }: { code: string }) {
  return (
    <View style={styles.disc}>
      <Icon name={GROUP_ICONS[code] ?? 'leaf-outline'} size={20} color="selected" />
    </View>
  );
}
