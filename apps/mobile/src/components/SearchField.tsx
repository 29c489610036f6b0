import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
}

export function SearchField({ label, value, autoFocus, onChange }: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      icon="search"
      placeholder={label}
      value={value}
      autoFocus={autoFocus}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="secondary"
            label={t('actions.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
