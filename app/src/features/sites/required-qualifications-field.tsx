import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useApiQuery } from '@/data/use-api-query';
import { type FieldProps, useField } from '@/ui/form/field';
import { Input } from '@/ui/form/input';
import { MultiChoiceField } from '@/ui/form/multi-choice-field';
import { qualificationEndpoints } from '@scheduling/domain/api/qualifications';

export function RequiredQualificationsField<Values extends FieldValues>(
  props: FieldProps<Values, string[]>,
) {
  const { value: requiredNames = [], setValue } = useField<Values, string[]>(props);
  const { data: knownNames = [] } = useApiQuery(qualificationEndpoints.listQualificationNames, {});
  const [typedName, setTypedName] = useState('');
  const options = [...new Set([...knownNames, ...requiredNames])].map((name) => ({
    value: name,
    label: name,
  }));

  function addTypedName() {
    if (typedName.trim()) setValue([...requiredNames, typedName.trim()]);
    setTypedName('');
  }

  return (
    <MultiChoiceField {...props} options={options}>
      <Input
        label="Another qualification"
        placeholder="Another qualification"
        value={typedName}
        onChangeText={setTypedName}
        onBlur={addTypedName}
      />
    </MultiChoiceField>
  );
}
