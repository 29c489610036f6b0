import type { Photo } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { ListItem, PlantSprite, Skeleton, TapedPhoto } from '../../components';
import { SpeciesSheet } from '../../components/plants/SpeciesSheet';
import { useIdentification } from '../../hooks/queries/identifications';
import { useConfidenceLabel } from '../../hooks/scan/useConfidenceLabel';
import { isUnlikely } from '../../utils/confidence';
import { joinDetails } from '../../utils/details';
import type { SpeciesChoice } from './film-checklist';

interface GuessListProps {
  photo: Photo;
  onSelect(choice: SpeciesChoice): void;
}

interface NamingSheetProps extends GuessListProps {
  isVisible: boolean;
  onClose(): void;
}

/** Names the plant in `photo`, by one of the recognizer's guesses or by a search. */
export function NamingSheet({ photo, isVisible, onSelect, onClose }: NamingSheetProps) {
  const { t } = useTranslation('film');

  function selectGuess(choice: SpeciesChoice) {
    onSelect(choice);
    onClose();
  }

  return (
    <SpeciesSheet
      isVisible={isVisible}
      title={t('unnamed.action')}
      placeholder={<GuessList photo={photo} onSelect={selectGuess} />}
      onSelect={(species, careSheet) => onSelect({ species, careSheet: careSheet ?? null })}
      onClose={onClose}
    />
  );
}

/** A failed scan only leaves out the guesses, since the search works without them. */
function GuessList({ photo, onSelect }: GuessListProps) {
  const { t } = useTranslation('scan');
  const getConfidenceLabel = useConfidenceLabel();
  const { data: identification, isLoading } = useIdentification(photo.id);
  const guesses = identification?.candidates.filter((candidate) => !isUnlikely(candidate));

  return (
    <>
      <TapedPhoto photo={photo} width="70%" label={t('photo')} />
      {isLoading && <Skeleton rowCount={3} rowHeight={68} />}
      {guesses?.map(({ species, careSheet, confidence, isUncertain }) => (
        <ListItem
          key={species}
          leading={careSheet && <PlantSprite plant={careSheet} size={48} />}
          title={careSheet?.commonName ?? species}
          subtitle={joinDetails(getConfidenceLabel(confidence), isUncertain && t('uncertain.tag'))}
          onPress={() => onSelect({ species, careSheet })}
        />
      ))}
    </>
  );
}
