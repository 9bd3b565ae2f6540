import { useWatch } from 'react-hook-form';

import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { RowGroup, Section } from '@/ui/card';
import { FormBody } from '@/ui/form/form-body';
import { TextField } from '@/ui/form/text-field';
import { useSaveAndClose } from '@/ui/form/use-save-and-close';
import { useShapeForm } from '@/ui/form/use-shape-form';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen/screen';
import { text } from '@scheduling/domain/api/primitives';
import {
  type Rotation,
  rotationEndpoints,
  rotationPattern,
} from '@scheduling/domain/api/rotations';
import { anyObject, object, refine } from '@scheduling/domain/api/shape';
import { validate } from '@scheduling/domain/api/validate';
import { listShiftLetters } from '@scheduling/domain/rotations/expand-rotation';
import { buildCrews, standardTimes } from '@scheduling/domain/rotations/presets';

import { LetterTimeFields, PatternStrip } from './rotation-fields';

const ownRotationForm = object({
  name: text(),
  pattern: rotationPattern,
  offsets: refine(text(), (value) =>
    /^\d+([,\s]+\d+)*$/.test(value) ? undefined : 'Enter one number per crew, such as 0, 2, 4, 6',
  ),
  // The server checks the times. Here they may include letters that have left the pattern.
  times: anyObject<Rotation['times']>(),
});

// The form shows a server error only under a field that has a value.
const emptyTimes = Object.fromEntries(
  Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ', (letter) => [letter, { startTime: '', endTime: '' }]),
);

function parseCrews(pattern: string, offsets: string): Rotation['crews'] {
  const result = validate(rotationPattern, pattern);
  return result.isValid ? buildCrews(result.value, offsets.match(/\d+/g)?.map(Number) ?? [0]) : [];
}

export function OwnRotationsScreen() {
  const createRotation = useSaveAndClose(rotationEndpoints.createRotation, 'Rotation saved');
  const form = useShapeForm({
    shape: ownRotationForm,
    defaultValues: {
      name: '',
      pattern: '',
      offsets: '',
      times: { ...emptyTimes, ...standardTimes },
    },
    onSubmit({ name, pattern, offsets, times }) {
      const usedTimes = Object.entries(times).filter(([letter]) => pattern.includes(letter));
      return createRotation({
        name,
        crews: parseCrews(pattern, offsets),
        times: Object.fromEntries(usedTimes),
      });
    },
  });
  const crews = parseCrews(...useWatch({ control: form.control, name: ['pattern', 'offsets'] }));

  return (
    <Screen title="Your own rotation">
      <FormBody form={form} submitLabel="Save rotation">
        <TextField form={form} name="name" label="Name" />
        <TextField
          form={form}
          name="pattern"
          label="Pattern"
          placeholder="EELLNN--"
          hint="One character a day: a capital letter for a shift, - for a day off."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="offsets"
          label="Crew offsets"
          placeholder="0, 2, 4, 6"
          hint="How many days later each crew starts the pattern."
        />
        <Column gap="xs">
          {crews.map((crew, index) => (
            <PatternStrip key={index} crew={crew} />
          ))}
        </Column>
        <LetterTimeFields form={form} letters={listShiftLetters(crews)} />
        <SavedRotations />
      </FormBody>
    </Screen>
  );
}

function SavedRotations() {
  const { data: rotations } = useApiQuery(rotationEndpoints.listRotations, {});
  if (!rotations?.length) return null;
  return (
    <Section title="Saved">
      <RowGroup>
        {rotations.map(({ id, name, crews }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={crews[0]?.pattern}
            trailing={
              <ActionButton
                label="Delete"
                variant="danger"
                endpoint={rotationEndpoints.deleteRotation}
                input={{ id }}
                confirmation={{
                  title: `Delete ${name}?`,
                  message: 'Shifts that were made from it stay.',
                }}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
