import { Button } from '@/ui/button';
import { Card, Section } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ListRow, RowWithActions } from '@/ui/list-row';
import { Text } from '@/ui/text';

interface SummaryCardProps {
  title: string;
  lines: { label: string; value: string }[];
  onEdit: () => void;
}

/** A settled part of the preview, kept short so that the rows stay in view. */
export function SummaryCard({ title, lines, onEdit }: SummaryCardProps) {
  const summary = (
    <Column gap="xs">
      {lines.map(({ label, value }) => (
        <Text key={label + value} variant="small" color="muted">
          {label} <Text variant="label">{value}</Text>
        </Text>
      ))}
    </Column>
  );
  return (
    <Section title={title}>
      <Card isFlush>
        <RowWithActions
          actions={
            <Button
              label="Change"
              accessibilityLabel={`Change ${title.toLowerCase()}`}
              variant="plain"
              onPress={onEdit}
            />
          }
        >
          <ListRow title={summary} />
        </RowWithActions>
      </Card>
    </Section>
  );
}
