import { type Animated, Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { DISPLAY_FONT, useColors } from '@/ui/theme';
import type { DayCover } from '@scheduling/domain/api/board';
import { type CalendarDate, toDateTime } from '@scheduling/domain/time/calendar';
import { formatDay } from '@scheduling/domain/time/format';

import { useCompanyToday } from '../../company/use-company';

import { hasRoomForNames } from './geometry';
import { NameColumn } from './name-column';

export const DAY_HEADER_HEIGHT = 66;

interface DayHeaderProps {
  dates: CalendarDate[];
  days: DayCover[] | undefined;
  dayWidth: number;
  scrollX: Animated.Value;
  onPressDay: (date: CalendarDate) => void;
}

export function DayHeader({ dates, days, dayWidth, scrollX, onPressDay }: DayHeaderProps) {
  const colors = useColors();
  const today = useCompanyToday();
  const isRoomy = hasRoomForNames(dayWidth);

  return (
    <View style={[styles.header, { borderColor: colors.border }]}>
      <NameColumn scrollX={scrollX}>
        <Text variant="small" color="muted">
          Filled / needed
        </Text>
      </NameColumn>
      {dates.map((date, index) => {
        const { filledCount = 0, neededCount = 0, vacancyCount = 0 } = days?.[index] ?? {};
        return (
          <Pressable
            key={date}
            role="button"
            aria-label={`${formatDay(date)}: ${filledCount} of ${neededCount} filled`}
            tabIndex={-1}
            onPress={() => onPressDay(date)}
            style={[
              styles.day,
              { width: dayWidth },
              date === today && { backgroundColor: colors.accentTint },
            ]}
          >
            <Text
              isCentered
              color={date === today ? 'accent' : 'text'}
              style={isRoomy ? styles.roomyDate : styles.figures}
            >
              {toDateTime(date).toFormat(isRoomy ? 'ccc d' : 'ccc\nd')}
            </Text>
            <Text isCentered color={vacancyCount > 0 ? 'critical' : 'muted'} style={styles.figures}>
              {neededCount > 0 ? `${filledCount}\u200b/${neededCount}` : ' '}
              {isRoomy && vacancyCount > 0 && ` · ${vacancyCount} vacant`}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    height: DAY_HEADER_HEIGHT,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  day: { justifyContent: 'center' },
  figures: { fontFamily: DISPLAY_FONT, fontSize: 13, lineHeight: 15 },
  roomyDate: { fontFamily: DISPLAY_FONT, fontSize: 18 },
});
