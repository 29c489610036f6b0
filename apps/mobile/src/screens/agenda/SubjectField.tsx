import { LIVING_STATUSES } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, ListItem, PlantSprite, SearchField, Sheet, Sprite } from '../../components';
import { spotImages } from '../../constants/art';
import { usePlants } from '../../hooks/queries/plants';
import { useDisclosure } from '../../hooks/useDisclosure';
import { filterPlants, listZones } from '../../utils/plant-filter';

/** A plant, a zone, or with neither the whole garden. */
export interface TaskSubject {
  plantId: string | null;
  zone: string | null;
}

/** A sheet is not a virtual list, so a larger garden finds its plant by search. */
const MAX_LISTED_PLANTS = 30;
const SPRITE_SIZE = 32;

interface SubjectFieldProps {
  value: TaskSubject;
  onChange(subject: TaskSubject): void;
}

export function SubjectField({ value, onChange }: SubjectFieldProps) {
  const { t } = useTranslation(['agenda', 'plants']);
  const sheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const plants = (usePlants().data ?? []).filter(({ status }) => LIVING_STATUSES.includes(status));
  if (plants.length === 0) return null;

  function selectSubject(subject: TaskSubject) {
    sheet.close();
    onChange(subject);
  }

  function renderSubject(subject: TaskSubject, onPress: (subject: TaskSubject) => void) {
    const plant = plants.find(({ id }) => id === subject.plantId);
    const placeImage = subject.zone ? spotImages.signpost : spotImages.seedling;
    return (
      <ListItem
        key={`${subject.plantId}/${subject.zone}`}
        title={plant?.commonName ?? subject.zone ?? t('form.wholeGarden')}
        subtitle={plant?.zone ?? undefined}
        leading={
          plant ? (
            <PlantSprite plant={plant} size={SPRITE_SIZE} />
          ) : (
            <Sprite source={placeImage} size={SPRITE_SIZE} />
          )
        }
        onPress={() => onPress(subject)}
      />
    );
  }

  const zones = searchText ? [] : [null, ...listZones(plants)];
  const matches = filterPlants(plants, { searchText, zone: null }).slice(0, MAX_LISTED_PLANTS);
  return (
    <Field label={t('form.subject')}>
      {renderSubject(value, sheet.open)}
      <Sheet isVisible={sheet.isOpen} title={t('form.subject')} onClose={sheet.close}>
        {plants.length > MAX_LISTED_PLANTS && (
          <SearchField label={t('plants:search')} value={searchText} onChange={setSearchText} />
        )}
        {zones.map((zone) => renderSubject({ plantId: null, zone }, selectSubject))}
        {matches.map(({ id }) => renderSubject({ plantId: id, zone: null }, selectSubject))}
      </Sheet>
    </Field>
  );
}
