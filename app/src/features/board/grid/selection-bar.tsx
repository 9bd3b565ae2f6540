import OctagonX from 'lucide-react-native/icons/octagon-x';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/ui/badge';
import { Button, OnlineButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing, useColors } from '@/ui/theme';
import { pickItems } from '@scheduling/domain/board/place-items';

import { itemStateBadges } from '../item-state';

import { describeItem } from './board-tile';
import { useSelectionStore } from './selection-store';
import type { BoardEdits } from './use-board-edits';

const legend: BadgeProps[] = [
  ...Object.values(itemStateBadges),
  { tone: 'critical', icon: OctagonX, label: "Can't work" },
];

const HINT =
  'Drag to move, with Alt to copy. Shift selects several. Keys: arrows, Enter, Delete, Ctrl+C, X, V, Z.';

/** Describes the selection, and offers as buttons what the mouse and keyboard can do. */
export function SelectionBar({ edits, onOpen }: { edits: BoardEdits; onOpen: () => void }) {
  const colors = useColors();
  const { cursor, selectedIds, clipboard } = useSelectionStore();
  const [first, ...others] = pickItems(edits.rows, selectedIds);
  const description =
    first && (others.length > 0 ? `${others.length + 1} selected` : describeItem(first.item));

  return (
    <Row gap="xs" style={[styles.bar, { borderColor: colors.border }]}>
      {!cursor && legend.map((badge) => <Badge key={badge.label} {...badge} />)}
      <Text
        variant="small"
        color={first ? 'text' : 'muted'}
        numberOfLines={2}
        aria-live="polite"
        style={styles.description}
      >
        {description ?? HINT}
      </Text>
      {cursor && <Button label={first ? 'Open' : 'New draft'} variant="plain" onPress={onOpen} />}
      {first && <Button label="Cut" variant="plain" onPress={edits.cutSelection} />}
      {first && <Button label="Copy" variant="plain" onPress={edits.copySelection} />}
      {cursor && clipboard && (
        <OnlineButton label="Paste" variant="plain" onPress={edits.pasteClipboard} />
      )}
      {first && first.item.state !== 'vacant' && (
        <OnlineButton label="Remove" variant="plain" onPress={edits.removeSelection} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 56, paddingHorizontal: spacing.md, borderTopWidth: 1 },
  description: { flex: 1, marginLeft: spacing.xs },
});
