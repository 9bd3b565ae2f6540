import { useState } from 'react';

import { Card, Section } from '@/ui/card';
import type { Option } from '@/ui/choice';
import { FieldFrame } from '@/ui/form/field';
import { FieldRow } from '@/ui/form/field-row';
import type { ImportColumn } from '@scheduling/domain/api/import-report';
import type { ImportAnswers } from '@scheduling/domain/api/imports';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { getColumnAnswerId } from '@scheduling/domain/imports/column-answers';
import {
  DAY_COLUMN,
  IGNORED_COLUMN,
  listColumnDefinitions,
} from '@scheduling/domain/imports/columns';
import { formatCount } from '@scheduling/domain/text/format-count';

import { OptionPicker } from './option-picker';
import { SummaryCard } from './summary-card';
import type { PreviewedImport } from './use-import-flow';

function summarizeColumns(columns: ImportColumn[], options: Option<string>[]) {
  const shownColumns = columns.filter(
    ({ field, heading }) => heading || (field !== IGNORED_COLUMN && field !== DAY_COLUMN),
  );
  return [...groupBy(shownColumns, ({ field }) => field)].map(([field, group]) => {
    const headings = group.map(({ letter, heading }) => heading || `Column ${letter}`);
    if (field === DAY_COLUMN)
      return {
        label: `${[headings[0], headings.at(-1)].join(' to ')} →`,
        value: formatCount(group.length, 'day'),
      };
    return {
      label: `${headings.join(', ')} →`,
      value: options.find(({ value }) => value === field)?.label ?? field,
    };
  });
}

interface ColumnSectionProps {
  previewed: PreviewedImport;
  onAnswer: (answers: ImportAnswers) => void;
}

export function ColumnSection({ previewed: { kind, report }, onAnswer }: ColumnSectionProps) {
  const [isEditing, setIsEditing] = useState(false);
  const options = [
    { value: IGNORED_COLUMN, label: 'Ignored' },
    ...listColumnDefinitions(kind).map(({ field, heading }) => ({ value: field, label: heading })),
  ];

  /** A field has one column, so the one that held it is ignored from now on. */
  function assignField(letter: string, field: string) {
    const previous = report.columns.find((column) => column.field === field);
    setIsEditing(true);
    onAnswer({
      ...(previous && { [getColumnAnswerId(previous.letter)]: IGNORED_COLUMN }),
      [getColumnAnswerId(letter)]: field,
    });
  }

  if (!isEditing && report.problems.length === 0) {
    return (
      <SummaryCard
        title="Columns"
        lines={summarizeColumns(report.columns, options)}
        onEdit={() => setIsEditing(true)}
      />
    );
  }
  return (
    <Section title="Columns">
      <Card>
        <FieldRow minFieldWidth={150}>
          {report.columns
            .filter(({ field }) => field !== DAY_COLUMN)
            .map(({ letter, heading, field }) => {
              const label = heading ? `${letter} · ${heading}` : `Column ${letter}`;
              return (
                <FieldFrame key={letter} label={label}>
                  <OptionPicker
                    label={label}
                    options={options}
                    value={field}
                    onChange={(chosenField) => assignField(letter, chosenField)}
                  />
                </FieldFrame>
              );
            })}
        </FieldRow>
      </Card>
    </Section>
  );
}
