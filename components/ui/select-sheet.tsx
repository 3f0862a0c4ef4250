import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from './card';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SelectSheetProps<Value extends string> {
  isOpen: boolean;
  title: string;
  options: readonly SelectOption<Value>[];
  value: string | null | undefined;
  onSelect(value: Value): void;
  onClose(): void;
}

const SEARCHABLE_OPTION_COUNT = 12;
const MAXIMUM_VISIBLE_OPTION_COUNT = 60;

/** Chooses one of a fixed list. A long list gains a search field. */
export function SelectSheet<Value extends string>({
  options,
  value,
  onSelect,
  onClose,
  ...sheet
}: SelectSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > SEARCHABLE_OPTION_COUNT;
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  function closeSheet(): void {
    setSearchText('');
    onClose();
  }

  function selectOption(option: SelectOption<Value>): void {
    onSelect(option.value);
    closeSheet();
  }

  return (
    <Sheet
      {...sheet}
      onClose={closeSheet}
      isTall={isSearchable}
      header={isSearchable && <SearchField value={searchText} onChangeText={setSearchText} />}
    >
      {matches.length === 0 ? (
        <Text color="muted" className="py-6 text-center">
          {t('common.noMatches')}
        </Text>
      ) : (
        <ListGroup>
          {matches.slice(0, MAXIMUM_VISIBLE_OPTION_COUNT).map((option) => (
            <ListRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              trailing={option.value === value ? <Icon name="check" color="primary" /> : null}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListGroup>
      )}
      {matches.length > MAXIMUM_VISIBLE_OPTION_COUNT && (
        <Text variant="caption" color="muted" className="text-center">
          {t('common.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}
