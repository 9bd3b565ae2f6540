import { sql } from 'kysely';

import { describeDatedShift } from '@scheduling/domain/shifts/messages';
import type { Period } from '@scheduling/domain/shifts/period';

import type { Services } from '../../operation';
import { notifyUsers } from '../notifications/notify-users';

interface DueShift extends Period {
  shiftId: string;
  userId: string;
  siteName: string;
  zone: string;
}

/** Reminds a guard once, a day ahead, of an unconfirmed shift that was assigned before then. */
export function sendConfirmationReminders({
  database,
  clock,
}: Pick<Services, 'database' | 'clock'>): Promise<void> {
  const now = clock.now();
  return database.runAsSystem(now, async (db) => {
    await db.deleteFrom('shiftReminders').where('startAt', '<', now.toISOString()).execute();
    const { rows: shifts } = await sql<DueShift>`
      with due as (
        select shifts.id as shift_id, user_id, start_at, end_at, sites.name as site_name,
          coalesce(users.time_zone, companies.time_zone) as zone
        from companies
        join shifts on shifts.company_id = companies.id
        join sites on sites.id = site_id
        join users on users.id = user_id
        where state = 'assigned' and active
          and start_at > ${now} and start_at <= ${now}::timestamptz + interval '24 hours'
          and not exists (
            select from absences where shift_id = shifts.id and user_id = shifts.user_id
              and start_at < shifts.end_at and end_at > shifts.start_at)
          and not exists (
            select from history
            where record_id = shifts.id and occurred_at >= start_at - interval '24 hours'
              and changes ?| array['user_id', 'site_id', 'start_at', 'end_at'])
      ), recorded as (
        insert into shift_reminders select shift_id, user_id, start_at from due order by shift_id
        on conflict do nothing returning shift_id
      )
      select * from due join recorded using (shift_id)`.execute(db);

    const reminders = shifts.map(({ shiftId, userId, siteName, zone, ...period }) => ({
      userId,
      title: 'Please confirm your shift',
      body: describeDatedShift(period, siteName, zone),
      data: { shiftId },
    }));
    await notifyUsers({ db, now }, reminders, { isBulk: true });
  });
}
