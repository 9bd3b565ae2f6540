import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ComponentType, type PropsWithChildren, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '../button';
import { Row } from '../layout';
import { Dialog } from '../overlay/dialog';

import { FieldFrame, type FieldProps, useField } from './field';
import type { OptionListProps } from './select-field';

interface MultiSelectFieldProps<Values extends FieldValues, Item>
  extends FieldProps<Values, NoInfer<Item>[]>, PropsWithChildren {
  OptionList: ComponentType<OptionListProps<Item>>;
  getText: (item: Item) => string;
}

/** Several of many options, added one by one from a dialog. */
export function MultiSelectField<Values extends FieldValues, Item extends { id: string }>(
  props: MultiSelectFieldProps<Values, Item>,
) {
  const { label, hint, OptionList, getText, children } = props;
  const { value: items = [], setValue, problem } = useField<Values, Item[]>(props);
  const [isAdding, setIsAdding] = useState(false);
  const listOthers = (item: Item) => items.filter(({ id }) => id !== item.id);

  function addItem(item: Item) {
    setValue([...listOthers(item), item]);
    setIsAdding(false);
  }

  return (
    <FieldFrame label={label} hint={hint} problem={problem}>
      {children}
      <Row gap="xs" wrap>
        {items.map((item) => (
          <Button
            key={item.id}
            label={getText(item)}
            accessibilityLabel={`Remove ${getText(item)}`}
            icon={X}
            onPress={() => setValue(listOthers(item))}
          />
        ))}
        <Button
          label="Add"
          accessibilityLabel={`Add to ${label}`}
          icon={Plus}
          variant="plain"
          onPress={() => setIsAdding(true)}
        />
      </Row>
      {isAdding && (
        <Dialog title={label} hasScrollableContent onClose={() => setIsAdding(false)}>
          <OptionList onSelect={addItem} />
        </Dialog>
      )}
    </FieldFrame>
  );
}
