import { OptionList, type OptionListProps } from './OptionList';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  isVisible: boolean;
  onClose(): void;
}

/** A sheet that closes once an option is chosen. */
export function OptionSheet<Value>({
  isVisible,
  onClose,
  onChange,
  ...listProps
}: OptionSheetProps<Value>) {
  function selectOption(value: Value) {
    onClose();
    if (value !== listProps.value) onChange(value);
  }

  return (
    <Sheet isVisible={isVisible} title={listProps.label} onClose={onClose}>
      <OptionList {...listProps} onChange={selectOption} />
    </Sheet>
  );
}
