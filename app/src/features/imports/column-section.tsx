import { useState } from 'react';

import type { ImportColumn } from '@scheduling/domain/api/import-report';
import type { ImportAnswers } from '@scheduling/domain/api/imports';
import {
  DAY_COLUMN,
  getColumnAnswerId,
  IGNORED_COLUMN,
  listColumnDefinitions,
} from '@scheduling/domain/imports/columns';
import { formatCount } from '@scheduling/domain/text/format-count';
import { Card, Section } from '@/ui/card';
import type { Option } from '@/ui/choice';
import { FieldFrame } from '@/ui/form/field';
import { FieldRow } from '@/ui/form/field-row';

import { OptionPicker } from './option-picker';
import { SummaryCard } from './summary-card';
import type { PreviewedImport } from './use-import-flow';

function summarizeColumns(columns: ImportColumn[], options: Option<string>[]): string[] {
  const dayCount = columns.filter(({ field }) => field === DAY_COLUMN).length;
  const ignored = columns.filter(({ field, heading }) => field === IGNORED_COLUMN && heading);
  const readNames = columns
    .filter(({ field }) => field !== DAY_COLUMN && field !== IGNORED_COLUMN)
    .map(({ letter, heading, field }) => {
      const label = options.find(({ value }) => value === field)?.label ?? field;
      return heading.toLowerCase() === label.toLowerCase()
        ? label
        : `“${heading || letter}” as ${label}`;
    });
  if (dayCount > 0) readNames.push(formatCount(dayCount, 'day'));

  const lines = [`Read: ${readNames.join(', ')}`];
  if (ignored.length > 0)
    lines.push(`Ignored: ${ignored.map(({ heading }) => heading).join(', ')}`);
  return lines;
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
