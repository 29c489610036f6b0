import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Page, QueryView, Segments } from '../../components';
import { useProgress } from '../../hooks/queries/progress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SavingsCard } from '../../components/soil/SavingsCard';
import { BadgeGrid } from './BadgeGrid';
import { Leaderboards } from './Leaderboards';
import { TodayScoreCard, TotalScoreCard } from './ScoreCards';
import { ScoreStrip } from './ScoreStrip';
import { StreakCalendar } from './StreakCalendar';

const SECTIONS = ['score', 'badges', 'leaderboard'] as const;

export function ProgressScreen() {
  const { t } = useTranslation('progress');
  const navigation = useAppNavigation();
  const query = useProgress();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('score');

  return (
    <Page header={<Header title={t('title')} onBack={navigation.goBack} />}>
      <QueryView query={query}>
        {(progress) => (
          <>
            <ScoreStrip progress={progress} />
            <Segments
              label={t('title')}
              options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
              value={section}
              onChange={setSection}
            />
            {section === 'score' && (
              <>
                <TodayScoreCard breakdown={progress.breakdowns.today} />
                <StreakCalendar today={progress.today} activeDates={progress.activeDates} />
                <SavingsCard />
                <TotalScoreCard breakdown={progress.breakdowns.total} />
              </>
            )}
            {section === 'badges' && <BadgeGrid badges={progress.badges} />}
            {section === 'leaderboard' && <Leaderboards />}
          </>
        )}
      </QueryView>
    </Page>
  );
}
