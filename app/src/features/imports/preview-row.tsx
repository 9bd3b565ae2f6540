import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import type { CellMessage, ImportRow } from '@scheduling/domain/api/import-report';
import { formatCellMessage } from '@scheduling/domain/imports/rows';
import { formatHours } from '@scheduling/domain/shifts/period';
import { formatCoordinates } from '@scheduling/domain/sites/coordinates';
import { formatDate, formatDay } from '@scheduling/domain/time/format';

import { actionBadges } from './row-counts';

function describeValues(values: ImportRow['values']): string[] {
  const { qualification, validUntil, lat, lng, date, startTime, endTime, hours } = values;
  return [
    values.email,
    values.guardId && `ID ${values.guardId}`,
    values.phone,
    values.address,
    qualification && validUntil
      ? `${qualification} until ${formatDate(validUntil)}`
      : qualification,
    lat !== undefined && lng !== undefined && formatCoordinates({ lat, lng }, ', '),
    values.requiredQualifications?.join(', '),
    date && `${formatDay(date)} ${date.slice(0, 'YYYY'.length)}`,
    values.isTimeOff && 'Time off',
    startTime && endTime && `${startTime}–${endTime}`,
    hours !== undefined && formatHours(hours),
    values.siteName,
    values.notes,
  ].filter((part) => typeof part === 'string');
}

export function PreviewRow({
  row: { row, action, values, changes, problems, warnings },
}: {
  row: ImportRow;
}) {
  const name = values.fullName ?? values.name;
  const rowLabel = `Row ${row}`;
  return (
    <ListRow
      title={
        <Row align="flex-start">
          <Column fill>
            <Text variant="strong">{name ?? rowLabel}</Text>
          </Column>
          <Badge {...actionBadges[action]} />
        </Row>
      }
      subtitle={[...(name ? [rowLabel] : []), ...describeValues(values)].join(' · ')}
    >
      {changes.map(({ column, before, after }) => (
        <Text key={column} variant="small">
          {before ? `${column}: ${before} → ${after}` : `${column}: ${after} added`}
        </Text>
      ))}
      <CellMessages messages={problems} icon={CircleAlert} tone="critical" />
      <CellMessages messages={warnings} icon={TriangleAlert} tone="caution" />
    </ListRow>
  );
}

function CellMessages({
  messages,
  icon,
  tone,
}: Omit<BadgeProps, 'label'> & { messages: CellMessage[] }) {
  return messages.map(formatCellMessage).map((message) => (
    <Row key={message} align="flex-start" style={styles.message}>
      <Icon glyph={icon} color={tone} size={18} />
      <Text variant="small" color={tone}>
        {message}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({ message: { marginTop: spacing.sm } });
