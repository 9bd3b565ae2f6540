import type { FieldValues } from 'react-hook-form';

import { useApiQuery } from '@/data/use-api-query';
import { Choice } from '@/ui/choice';
import { type FieldProps, useField } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';
import { Column } from '@/ui/layout';
import { qualificationEndpoints } from '@scheduling/domain/api/qualifications';
import { getNameKey } from '@scheduling/domain/qualifications/name-key';

const MAX_SUGGESTIONS = 6;

/** Suggests the names that the company already uses, so that one licence is not spelt three ways. */
export function QualificationNameField<Values extends FieldValues>(
  props: FieldProps<Values, string>,
) {
  const { value = '', setValue } = useField<Values, string>(props);
  const { data: names = [] } = useApiQuery(qualificationEndpoints.listQualificationNames, {});
  const suggestions = names
    .filter((name) => getNameKey(name).includes(getNameKey(value)))
    .slice(0, MAX_SUGGESTIONS)
    .map((name) => ({ value: name, label: name }));

  return (
    <Column gap="sm">
      <TextField {...props} autoCorrect={false} />
      {suggestions.length > 0 && (
        <Choice label="Names in use" options={suggestions} value={value} onChange={setValue} />
      )}
    </Column>
  );
}
