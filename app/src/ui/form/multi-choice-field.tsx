import type { PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Chip, type Option } from '../choice';
import { Row } from '../layout';

import { FieldFrame, type FieldProps, useField } from './field';

interface MultiChoiceFieldProps<Values extends FieldValues, Value>
  extends FieldProps<Values, NoInfer<Value>[]>, PropsWithChildren {
  options: readonly Option<Value>[];
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function MultiChoiceField<Values extends FieldValues, Value>(
  props: MultiChoiceFieldProps<Values, Value>,
) {
  const { label, hint, options, children } = props;
  const { value: values = [], setValue, problem } = useField<Values, Value[]>(props);
  return (
    <FieldFrame label={label} hint={hint} problem={problem}>
      <Row role="group" aria-label={label} wrap>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="checkbox"
            label={option.label}
            isChecked={values.includes(option.value)}
            onPress={() => setValue(toggleItem(values, option.value))}
          />
        ))}
      </Row>
      {children}
    </FieldFrame>
  );
}
