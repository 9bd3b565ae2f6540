import { useDeviceTime } from '@/data/device-time';
import { CallButton } from '@/ui/call-button';
import { ListRow, RowWithActions } from '@/ui/list-row';
import { LinkRow } from '@/ui/navigation/link-row';
import { Text } from '@/ui/text';
import type { ManagedOffer } from '@scheduling/domain/api/offers';
import { toDateTime } from '@scheduling/domain/time/calendar';

import { ShiftStateBadge } from '../../shifts/shift-state-badge';

interface AnswerRowProps {
  reply: ManagedOffer['answers'][number];
  isOver: boolean;
}

export function AnswerRow({ reply, isOver }: AnswerRowProps) {
  const { zone } = useDeviceTime();
  const { userName, phone, answeredAt, minutesToArrival: minutes, shiftId } = reply;
  if (reply.answer === 'declined') return <ListRow title={userName} subtitle="Declined" />;
  if (!shiftId) return <ListRow title={userName} subtitle="No longer has the shift" />;

  const arrival =
    minutes === null || isOver
      ? undefined
      : `Coming in ${minutes} min, at about ${toDateTime(answeredAt, zone).plus({ minutes }).toFormat('HH:mm')}`;
  return (
    <RowWithActions actions={<CallButton name={userName} phone={phone} />}>
      <LinkRow
        href={`/manage/shift/${shiftId}`}
        title={userName}
        subtitle={arrival}
        trailing={<ShiftStateBadge state="confirmed" />}
      >
        {reply.warnings.map((warning) => (
          <Text key={warning} variant="small" color="caution">
            {warning}
          </Text>
        ))}
      </LinkRow>
    </RowWithActions>
  );
}
