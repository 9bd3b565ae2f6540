import type { ReactNode } from 'react';

import { CallButton } from '@/ui/call-button';
import { Checkbox } from '@/ui/checkbox';
import { ListRow, RowWithActions } from '@/ui/list-row';
import { Text } from '@/ui/text';
import type { Candidate } from '@scheduling/domain/api/vacancies';
import { formatHours } from '@scheduling/domain/shifts/period';

interface CandidateRowProps {
  candidate: Candidate;
  /** Shown only for somebody who is eligible. */
  action: ReactNode;
  isChosen: boolean;
  onToggle: () => void;
}

export function CandidateRow({ candidate, action, isChosen, onToggle }: CandidateRowProps) {
  const { fullName, phone, eligible, reasons, knowsSite, weekHours, dutyStatus } = candidate;
  if (!eligible)
    return (
      <ListRow
        title={<Text color="muted">{fullName}</Text>}
        subtitle={`Cannot: ${reasons.join('. ')}`}
      />
    );

  const facts = [
    knowsSite && 'Knows the site',
    `${formatHours(weekHours)} that week`,
    dutyStatus === 'ready' && 'Ready for Duty',
  ];
  return (
    <RowWithActions
      actions={
        <>
          <CallButton name={fullName} phone={phone} />
          {action}
        </>
      }
    >
      <ListRow
        leading={
          <Checkbox label={`Offer to ${fullName}`} isChecked={isChosen} onPress={onToggle} />
        }
        title={fullName}
        subtitle={facts.filter(Boolean).join(' · ')}
      >
        {reasons.map((reason) => (
          <Text key={reason} variant="small" color="caution">
            Warning: {reason}
          </Text>
        ))}
      </ListRow>
    </RowWithActions>
  );
}
