import type { CareProfile, Plant } from '@plotling/contract';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ChipGroup, Header, LinkRow, Page, RowGroup } from '../../components';
import { CareFactCard } from '../../components/care-sheet/CareFactCard';
import { GenusNotice } from '../../components/care-sheet/GenusNotice';
import { KindRow } from '../../components/care-sheet/KindRow';
import { SpeciesHeading } from '../../components/care-sheet/SpeciesHeading';
import { ToxicityCard } from '../../components/care-sheet/ToxicityCard';
import { WeedNotices } from '../../components/care-sheet/WeedNotices';
import { GuideLinksCard } from '../../components/guides/GuideLinksCard';
import { ProvenanceNote } from '../../components/guides/ProvenanceNote';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from './styles/Library.styles';
import { useCareSections } from './useCareSections';

interface CarePageProps {
  profile: CareProfile;
  /** Undefined for a species that is only being looked at. */
  plant?: Plant;
  footer?: ReactNode;
  onKindChange(speciesName: string): void;
}

/** All facts of a care sheet. A chip narrows the page to one section. */
export function CarePage({ profile, plant, footer, onKindChange }: CarePageProps) {
  const { t } = useTranslation(['care', 'plants']);
  const navigation = useAppNavigation();
  const sections = useSections(profile, plant);
  const [selectedTitle, setSelectedTitle] = useState<string | null>(null);
  const selectedSection = sections.find(({ title }) => title === selectedTitle);

  const header = (
    <View style={styles.chipBar}>
      <Header title={plant?.commonName ?? profile.commonName} onBack={navigation.goBack} />
      <ChipGroup
        isScrollable
        label={t('title')}
        options={[
          { value: null, label: t('plants:allZones') },
          ...sections.map(({ title }) => ({ value: title, label: title })),
        ]}
        value={selectedSection?.title ?? null}
        onChange={setSelectedTitle}
      />
    </View>
  );

  return (
    <Page header={header} footer={footer}>
      {!selectedSection && (
        <Card>
          <SpeciesHeading
            appearance={profile}
            commonName={profile.commonName}
            speciesName={profile.speciesName}
          />
          <WeedNotices species={profile} />
          <KindRow species={profile} value={profile.speciesName} onChange={onKindChange} />
        </Card>
      )}
      <GenusNotice species={profile} />
      {(selectedSection ? [selectedSection] : sections).map(({ title, card }) => (
        <Fragment key={title}>{card}</Fragment>
      ))}
      <ProvenanceNote />
    </Page>
  );
}

/** The sections that have content, the most often needed first. */
function useSections(profile: CareProfile, plant: Plant | undefined) {
  const { t } = useTranslation(['care', 'guides']);
  const factsBySection = useCareSections(profile, plant);

  function createFactSection(name: keyof typeof factsBySection) {
    const title = t(`sections.${name}`);
    const facts = factsBySection[name];
    return {
      title,
      isEmpty: facts.length === 0,
      card: <CareFactCard title={title} facts={facts} />,
    };
  }

  return [
    createFactSection('routine'),
    createFactSection('needs'),
    createFactSection('seasons'),
    { title: t('toxicity.title'), isEmpty: false, card: <ToxicityCard profile={profile} /> },
    {
      title: t('sections.problems'),
      isEmpty: profile.problems.length === 0,
      card: <ProblemsCard problems={profile.problems} />,
    },
    createFactSection('planting'),
    createFactSection('propagation'),
    createFactSection('about'),
    {
      title: t('guides:title'),
      isEmpty: profile.otherGuideIds.length === 0,
      card: <GuideLinksCard title={t('guides:title')} guideIds={profile.otherGuideIds} />,
    },
  ].filter((section) => !section.isEmpty);
}

function ProblemsCard({ problems }: Pick<CareProfile, 'problems'>) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();

  return (
    <RowGroup icon="bug-outline" title={t('sections.problems')}>
      {problems.map(({ name, guideId }) => (
        <LinkRow
          key={name}
          label={name}
          onPress={() => navigation.navigate('Guide', { guideId })}
        />
      ))}
    </RowGroup>
  );
}
