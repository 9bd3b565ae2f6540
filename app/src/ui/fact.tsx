import { Column } from './layout';
import { Text } from './text';

/** A read-only value under its label. */
export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="none">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text selectable color={value ? 'text' : 'muted'}>
        {value || 'Not set'}
      </Text>
    </Column>
  );
}
