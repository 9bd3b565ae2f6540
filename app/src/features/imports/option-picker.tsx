import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Option } from '@/ui/choice';
import { PickerButton } from '@/ui/form/input';
import { SearchInput } from '@/ui/form/search-input';
import { ListRow } from '@/ui/list-row';
import { Dialog } from '@/ui/overlay/dialog';
import { spacing } from '@/ui/theme';

const MIN_OPTIONS_FOR_SEARCH = 15;

interface OptionPickerProps {
  label: string;
  options: Option<string>[];
  value: string | undefined;
  onChange: (value: string) => void;
}

/** One of the options that a preview offers, chosen in a dialog. */
export function OptionPicker({ label, options, value, onChange }: OptionPickerProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: string) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={options.find((option) => option.value === value)?.label ?? ''}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} hasScrollableContent onClose={() => setIsOpen(false)}>
          <OptionList options={options} value={value} onChange={selectValue} />
        </Dialog>
      )}
    </>
  );
}

function OptionList({ options, value, onChange }: Omit<OptionPickerProps, 'label'>) {
  const [search, setSearch] = useState('');
  return (
    <>
      {options.length >= MIN_OPTIONS_FOR_SEARCH && (
        <View style={styles.search}>
          <SearchInput label="Search" onSearch={setSearch} />
        </View>
      )}
      <FlatList
        data={options.filter(({ label }) => label.toLowerCase().includes(search.toLowerCase()))}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            isSelected={item.value === value}
            onPress={() => onChange(item.value)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
