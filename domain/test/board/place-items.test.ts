import { describe, expect, it } from 'vitest';

import { pickItems, placeItems, VACANCY_ROW_ID } from '../../src/board/place-items';
import { previewEdits } from '../../src/board/preview-edits';
import { BERLIN, buildPeriod } from '../support/periods';

function buildItem(id: string, date: string, fields) {
  return {
    id,
    date,
    siteId: 'gate',
    zone: BERLIN,
    ...buildPeriod(date, '22:00', '06:00'),
    ...fields,
  };
}

const buildRow = (id: string, fields = {}) => ({
  id,
  name: id,
  zone: null,
  entries: [],
  vacancies: [],
  ...fields,
});

const shift = buildItem('shift', '2027-10-25', { userId: 'amira', state: 'confirmed', version: 3 });
const draft = buildItem('draft', '2027-10-27', { userId: 'amira', state: 'draft', version: 1 });
const vacancy = buildItem('vacancy', '2027-10-26', { state: 'vacant' });
const rows = [
  buildRow(VACANCY_ROW_ID, { vacancies: [vacancy] }),
  buildRow('amira', { entries: [shift, draft] }),
  buildRow('jonas'),
];

function dropItems(
  ids: string[],
  rowIndex: number,
  date: string,
  { isCopy = false, boardRows = rows, heldCell = undefined } = {},
) {
  return placeItems(boardRows, pickItems(boardRows, ids, heldCell), {
    target: { rowIndex, date },
    isCopy,
    createId: () => 'new',
  });
}

describe('placeItems', () => {
  it('keeps the wall-clock times across a clock change', () => {
    expect(dropItems(['shift'], 2, '2027-10-30')).toMatchObject([
      {
        id: 'shift',
        version: 3,
        isDraft: false,
        after: { userId: 'jonas', ...buildPeriod('2027-10-30', '22:00', '06:00') },
      },
    ]);
  });

  it('keeps the exact instants when only the person changes', () => {
    const repeatedHour = {
      date: '2027-10-31',
      startAt: '2027-10-31T02:30+01:00',
      endAt: '2027-10-31T08:00+01:00',
    };
    const boardRows = [
      buildRow('amira', { entries: [{ ...shift, ...repeatedHour }] }),
      buildRow('jonas'),
    ];

    expect(dropItems(['shift'], 1, '2027-10-31', { boardRows })).toMatchObject([
      { after: repeatedHour },
    ]);
  });

  it('copies a published shift as a draft', () => {
    expect(dropItems(['shift'], 2, '2027-10-25', { isCopy: true })).toMatchObject([
      { id: 'new', isDraft: true, before: null, after: { state: 'draft' } },
    ]);
  });

  it('keeps the distance between several items', () => {
    expect(dropItems(['shift', 'draft'], 2, '2027-10-26').map(({ after }) => after.date)).toEqual([
      '2027-10-26',
      '2027-10-28',
    ]);
  });

  it('fills a vacancy on its own day, whichever day it is dropped on', () => {
    expect(dropItems(['vacancy'], 2, '2027-10-29')).toMatchObject([
      { vacancyId: 'vacancy', isDraft: true, after: { userId: 'jonas', startAt: vacancy.startAt } },
    ]);
  });

  it('removes an entry that is dropped on the vacancy row', () => {
    expect(dropItems(['draft'], 0, '2027-10-27')).toMatchObject([{ id: 'draft', after: null }]);
  });

  describe('with entries of two people', () => {
    const boardRows = [
      rows[0],
      buildRow('amira', { entries: [shift] }),
      buildRow('jonas', { entries: [{ ...draft, userId: 'jonas' }] }),
    ];

    it('removes both when they are dropped on the vacancy row', () => {
      expect(dropItems(['shift', 'draft'], 0, '2027-10-25', { boardRows })).toMatchObject([
        { id: 'shift', after: null },
        { id: 'draft', after: null },
      ]);
    });

    it('keeps the one that a move of the other pushes onto the vacancy row', () => {
      const heldCell = { rowIndex: 2, date: draft.date };

      expect(dropItems(['shift', 'draft'], 1, draft.date, { boardRows, heldCell })).toMatchObject([
        { id: 'draft', after: { userId: 'amira' } },
      ]);
    });
  });

  it('gives no edit for an entry that is placed where it is', () => {
    expect(dropItems(['shift'], 1, '2027-10-25')).toEqual([]);
  });

  it('gives no edit for an item that lands below the last row', () => {
    expect(dropItems(['vacancy', 'shift'], 2, '2027-10-26')).toMatchObject([
      { vacancyId: 'vacancy' },
    ]);
  });

  it("uses the target site's time zone", () => {
    const boardRows = [
      buildRow('gate', { zone: BERLIN, entries: [shift] }),
      buildRow('docks', { zone: 'Europe/London' }),
    ];

    expect(dropItems(['shift'], 1, '2027-10-25', { boardRows })).toMatchObject([
      { after: { userId: 'amira', siteId: 'docks', startAt: '2027-10-25T21:00:00.000Z' } },
    ]);
  });
});

describe('previewEdits', () => {
  const move = dropItems(['shift'], 2, '2027-10-25');
  const listEntryIds = (boardRows) => boardRows.map(({ entries }) => entries.map(({ id }) => id));

  it('shows a moved shift in its new row, as assigned', () => {
    const preview = previewEdits(rows, move);

    expect(listEntryIds(preview)).toEqual([[], ['draft'], ['shift']]);
    expect(preview[2].entries[0].state).toBe('assigned');
  });

  it('keeps the identity of an untouched row', () => {
    expect(previewEdits(rows, move)[0]).toBe(rows[0]);
  });

  it('hides a vacancy that is being filled', () => {
    expect(previewEdits(rows, dropItems(['vacancy'], 2, '2027-10-26'))[0].vacancies).toEqual([]);
  });

  describe('after a second move before the first is saved', () => {
    const secondMove = dropItems(['shift'], 2, '2027-10-28', {
      boardRows: previewEdits(rows, move),
    });

    it('shows the entry once', () => {
      expect(previewEdits(rows, [...move, ...secondMove])[2].entries).toMatchObject([
        { date: '2027-10-28' },
      ]);
    });

    it('expects the version that the first move stores', () => {
      expect(secondMove).toMatchObject([{ version: 4 }]);
    });
  });
});
