import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { DISPLAY_FONT, useColors } from '@/ui/theme';
import type { BoardItem } from '@scheduling/domain/board/place-items';
import { getDailyTimes } from '@scheduling/domain/shifts/daily-period';
import { formatTimeRange } from '@scheduling/domain/shifts/period';
import { formatDay } from '@scheduling/domain/time/format';

import { itemStateBadges } from '../item-state';

import { TILE_HEIGHT } from './geometry';
import { useSelectionStore } from './selection-store';
import { TileIcon } from './tile-icon';

interface BoardTileProps extends Pick<PressableProps, 'onPress' | 'onPointerDown'> {
  item: BoardItem;
  isSiteRow: boolean;
  isRoomy: boolean;
}

/** "Draft, Amira Haddad, Sat 15 May 18:00–02:00, Harbour Gate", then each objection. */
export function describeItem(item: BoardItem): string {
  const time = `${formatDay(item.date)} ${formatTimeRange(item, item.zone)}`;
  const { label } = itemStateBadges[item.state];
  if (item.state === 'vacant') return `${label}, ${time}, ${item.siteName}`;
  return [
    `${label}, ${item.userName}, ${time}, ${item.siteName}`,
    ...item.objections.map(({ message }) => message),
  ].join('. ');
}

function getInitials(name: string): string {
  return name
    .split(' ', 2)
    .map((word) => Array.from(word)[0])
    .join('');
}

export function BoardTile({ item, isSiteRow, isRoomy, ...pressable }: BoardTileProps) {
  const colors = useColors();
  const isSelected = useSelectionStore(
    ({ selectedIds, drag }) => selectedIds.includes(item.id) || drag?.itemId === item.id,
  );
  const { tone, label } = itemStateBadges[item.state];
  const { startTime, endTime } = getDailyTimes(item, item.zone);
  const [objection] = item.state === 'vacant' ? [] : item.objections;
  const personName = item.state === 'vacant' ? label : item.userName;
  const name = isSiteRow ? personName : item.siteName;
  const objectionTone = objection?.isBlocking ? 'critical' : 'caution';
  const isUnpublished = item.state === 'draft' || item.state === 'vacant';

  return (
    <Pressable
      role="button"
      aria-label={describeItem(item)}
      tabIndex={-1}
      {...pressable}
      style={[
        styles.tile,
        isRoomy && styles.roomyTile,
        { backgroundColor: colors[`${objection?.isBlocking ? 'critical' : tone}Tint`] },
        isUnpublished && { borderColor: colors[tone], borderStyle: 'dashed' },
        objection && { borderColor: colors[objectionTone] },
        isSelected && [styles.selected, { outlineColor: colors.accent }],
      ]}
    >
      <Text allowFontScaling={false} style={[styles.text, isRoomy && styles.roomyTime]}>
        {isRoomy ? `${startTime}–${endTime}` : `${startTime.slice(0, 2)}–${endTime.slice(0, 2)}`}
      </Text>
      <View style={styles.details}>
        {(isRoomy || !objection) && <TileIcon name={item.state} color={tone} />}
        {objection && (
          <TileIcon name={objection.isBlocking ? 'blocked' : 'warned'} color={objectionTone} />
        )}
        {(isRoomy || isSiteRow) && (
          <Text
            allowFontScaling={false}
            color="muted"
            numberOfLines={1}
            ellipsizeMode={isRoomy ? 'tail' : 'clip'}
            style={styles.text}
          >
            {isRoomy ? name : getInitials(name)}
          </Text>
        )}
      </View>
      {endTime <= startTime && (
        <View style={[styles.overnightBar, { backgroundColor: colors.muted }]} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  roomyTile: { alignItems: 'stretch', marginHorizontal: 2, paddingHorizontal: 6 },
  selected: { outlineWidth: 2, outlineStyle: 'solid' },
  text: { fontFamily: DISPLAY_FONT, fontSize: 12, lineHeight: 15 },
  roomyTime: { fontSize: 15, lineHeight: 17 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 15 },
  overnightBar: { position: 'absolute', top: -1, left: -1, right: -1, height: 3, borderRadius: 2 },
});
