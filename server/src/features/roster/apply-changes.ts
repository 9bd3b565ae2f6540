import { ApiError } from '@scheduling/domain/api/errors';
import type { RosterChange } from '@scheduling/domain/api/roster';
import { type Assignment, needsReconfirmation } from '@scheduling/domain/shifts/assignment';
import { buildShiftMessages } from '@scheduling/domain/shifts/messages';

import { withSystemAccess } from '../../db/database';
import { insertRows } from '../../db/expressions';
import type { CallerContext, Output } from '../../operation';
import { notifyUsers } from '../notifications/notify-users';

import { lockChanges, type LockedChange } from './lock-changes';
import {
  describeSubject,
  evaluateAssignments,
  lockRosterFacts,
  releaseBooking,
  type RosterFacts,
  toFindings,
} from './roster-facts';
import { writeChanges, type WriteOptions } from './write-changes';

interface ApplyOptions extends WriteOptions {
  /** Saves nothing if there is a warning, so that the user can be asked first. */
  stopOnWarnings?: boolean;
  /** With `none`, the calling operation tells the guards in its own words. */
  notification?: 'immediate' | 'bulk' | 'none';
}

type RuleResult = ReturnType<typeof evaluateChanges>[number];

/** The one way in which shifts change: lock, check the rules, write, tell the guards. */
export async function applyChanges(
  context: CallerContext,
  requestedChanges: RosterChange[],
  options: ApplyOptions = {},
): Promise<Output<'changeRoster'>> {
  const changes = await lockChanges(context, requestedChanges);
  const facts = await lockRosterFacts(
    context,
    changes
      .flatMap(({ before, after }) => [before, after])
      .filter((assignment) => assignment !== null),
  );

  const ruleResults = evaluateChanges(facts, changes);
  assertNotBlocked(facts, ruleResults);
  const warnings = ruleResults.flatMap((ruleResult) =>
    toFindings(facts, ruleResult.assignment, ruleResult.warnings),
  );
  if (options.stopOnWarnings && warnings.length > 0) return { isSaved: false, warnings, saved: [] };

  await writeChanges(context, changes, options);
  await recordWarnings(context, ruleResults);
  if (options.notification !== 'none') {
    const messages = buildShiftMessages(
      changes.filter(({ isDraft }) => !isDraft),
      facts,
    );
    await notifyUsers(context, messages, { isBulk: options.notification === 'bulk' });
  }
  return {
    isSaved: true,
    warnings,
    saved: changes.map(({ shiftId, nextVersion }) => ({ id: shiftId, version: nextVersion })),
  };
}

/** True if only the notes change, or the end moves to an earlier time after the start. */
function addsNoWork(before: Assignment, after: Assignment): boolean {
  const end = Date.parse(after.endAt);
  const endsWithin = Date.parse(before.startAt) < end && end <= Date.parse(before.endAt);
  return endsWithin && !needsReconfirmation(before, { ...after, endAt: before.endAt });
}

/** A change that adds no work is not evaluated, so it works even on a shift that breaks a rule. */
function evaluateChanges(facts: RosterFacts, changes: LockedChange[]) {
  const placedAssignments = [];
  for (const { shiftId, isDraft, before, after } of changes) {
    if (before && after && addsNoWork(before, after)) {
      const person = facts.getPerson(after.userId);
      person.bookings = person.bookings.map((booking) =>
        booking.start === Date.parse(after.startAt)
          ? { ...booking, end: Date.parse(after.endAt) }
          : booking,
      );
      continue;
    }
    if (before) releaseBooking(facts, before);
    if (after) placedAssignments.push({ ...after, shiftId, isDraft });
  }
  return evaluateAssignments(facts, placedAssignments);
}

function assertNotBlocked(facts: RosterFacts, ruleResults: RuleResult[]): void {
  for (const { assignment, blockers } of ruleResults) {
    if (!blockers[0]) continue;
    const objections = blockers.map(({ message }) => message).join('. ');
    const message =
      ruleResults.length === 1
        ? objections
        : `${describeSubject(facts, assignment)}: ${objections}`;
    throw new ApiError(blockers[0].code, { message });
  }
}

async function recordWarnings(
  { db, caller: { companyId } }: CallerContext,
  ruleResults: RuleResult[],
): Promise<void> {
  const entries = ruleResults
    .filter(({ assignment, warnings }) => !assignment.isDraft && warnings.length > 0)
    .map(({ assignment: { shiftId, userId }, warnings }) => ({
      companyId,
      recordType: 'shifts',
      recordId: shiftId,
      userId,
      action: 'warned',
      changes: { warnings: [null, warnings.map(({ message }) => message)] },
    }));
  if (entries.length > 0) await withSystemAccess(db, () => insertRows(db, 'history', entries));
}
