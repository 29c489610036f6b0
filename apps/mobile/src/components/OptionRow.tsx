import { useDisclosure } from '../hooks/useDisclosure';
import { LinkRow } from './LinkRow';
import type { OptionListProps } from './OptionList';
import { OptionSheet } from './OptionSheet';

/** A row of a `RowGroup` that shows the selected option and opens a sheet to change it. */
export function OptionRow<Value>(listProps: OptionListProps<Value>) {
  const sheet = useDisclosure();
  const selectedOption = listProps.options.find((option) => option.value === listProps.value);

  return (
    <>
      <LinkRow label={listProps.label} value={selectedOption?.label} onPress={sheet.open} />
      <OptionSheet {...listProps} isVisible={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
