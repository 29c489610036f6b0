import type { Plant } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { ListItem, OptionSheet, Sprite } from '..';
import { spotImages } from '../../constants/art';
import { useKindChange } from '../../hooks/care-sheet/useKindChange';
import { useKindQuestion } from '../../hooks/care-sheet/useKindQuestion';
import { usePlantCare } from '../../hooks/queries/care';
import { useDisclosure } from '../../hooks/useDisclosure';

/** Asks the question of a plant that is still on a general sheet. */
export function KindPrompt({ plant }: { plant: Plant }) {
  const { t } = useTranslation('care');
  const sheet = useDisclosure();
  const profile = usePlantCare(plant).data;
  const question = useKindQuestion(profile);
  const changeKind = useKindChange(plant.id);
  if (!question || profile?.kindOf) return null;

  return (
    <>
      <ListItem
        leading={<Sprite source={spotImages.signpost} size={40} />}
        title={question.label}
        subtitle={t('kinds.hint')}
        onPress={sheet.open}
      />
      <OptionSheet
        {...question}
        value={plant.speciesName}
        isVisible={sheet.isOpen}
        onChange={changeKind}
        onClose={sheet.close}
      />
    </>
  );
}
