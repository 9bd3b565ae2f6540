import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ComponentType, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Dialog } from '../overlay/dialog';

import { FieldFrame, type FieldProps, useField } from './field';
import { PickerButton } from './input';

export interface OptionListProps<Value> {
  onSelect: (value: Value) => void;
}

interface SelectFieldProps<Values extends FieldValues, Value> extends FieldProps<Values, Value> {
  /** The searchable list that the field's dialog shows. */
  OptionList: ComponentType<OptionListProps<Value>>;
  getText: (value: Value) => string;
  placeholder?: string;
}

/** One of many options, chosen in a dialog. */
export function SelectField<Values extends FieldValues, Value>(
  props: SelectFieldProps<Values, Value>,
) {
  const { label, hint, placeholder, OptionList, getText } = props;
  const { value, setValue, problem } = useField<Values, Value>(props);
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value) {
    setValue(selectedValue);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} hint={hint} problem={problem}>
      <PickerButton
        label={label}
        text={value === undefined ? '' : getText(value)}
        placeholder={placeholder}
        icon={ChevronDown}
        hasError={problem !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} hasScrollableContent onClose={() => setIsOpen(false)}>
          <OptionList onSelect={selectValue} />
        </Dialog>
      )}
    </FieldFrame>
  );
}
