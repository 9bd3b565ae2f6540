import { useRole } from '@/data/session-store';
import { useApiQuery } from '@/data/use-api-query';
import { Notice } from '@/ui/notice';
import { absenceEndpoints } from '@scheduling/domain/api/absences';

export function useAbsence(shiftId: string) {
  return useApiQuery(absenceEndpoints.listAbsences, {}).data?.find(
    (absence) => absence.shiftId === shiftId,
  );
}

export function AbsenceNotice({ shiftId }: { shiftId: string }) {
  const absence = useAbsence(shiftId);
  const isManager = useRole() === 'manager';
  if (!absence) return null;
  const message = isManager
    ? `${absence.userName} can't work: “${absence.reason}”. The shift is theirs until you replace or release them.`
    : "You reported that you can't work. The shift is still yours until a manager releases you.";
  return <Notice tone="caution" message={message} />;
}
