import { limits } from '../api/limits';
import type { CalendarDate } from '../time/calendar';
import { fromDayNumber } from '../time/day-number';
import { formatDate } from '../time/format';

import { quoteText } from './cells';
import type { Questionnaire } from './questions';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES = [
  'january januar',
  'february februar',
  'march märz mrz',
  'april',
  'may mai',
  'june juni',
  'july juli',
  'august',
  'september',
  'october oktober',
  'november',
  'december dezember',
];
const WEEKDAY_NAMES = [
  'monday montag',
  'tuesday dienstag',
  'wednesday weds mittwoch',
  'thursday donnerstag',
  'friday freitag',
  'saturday samstag',
  'sunday sonntag',
];

/** The serial number that spreadsheets give 1970-01-01. */
const EPOCH_SERIAL_NUMBER = 25_569;
const TRAILING_TIME_PATTERN = /^(.{6,40}?)(?:T|,? )(\d{1,2}:\d\d.*|\d{1,2} ?[ap]m)$/i;

/** The position, from 1, of the name that `word` abbreviates. */
function findNameNumber(names: string[], word: string, minLength: number): number | undefined {
  if (word.length < minLength || /\d/.test(word)) return undefined;
  const index = names.findIndex((spellings) => ` ${spellings}`.includes(` ${word.toLowerCase()}`));
  return index < 0 ? undefined : index + 1;
}

export function parseMonthName(word: string): number | undefined {
  return findNameNumber(MONTH_NAMES, word, 3);
}

/** 1 is Monday. */
export function parseWeekday(word: string): number | undefined {
  return findNameNumber(WEEKDAY_NAMES, word, 2);
}

/** "Mon, 25th Oct" gives "Mon", "25" and "Oct". */
export function splitDateWords(text: string): string[] {
  return text.replace(/(\d)(?:st|nd|rd|th)\b/gi, '$1').match(/\d+|[^\d\s,./-]+/g) ?? [];
}

export function splitDateAndTime(text: string): { dateText: string; timeText: string } | undefined {
  const [, dateText, timeText] = TRAILING_TIME_PATTERN.exec(text) ?? [];
  return dateText && timeText ? { dateText, timeText } : undefined;
}

function buildDate(yearText: string, month: number, day: number): CalendarDate | undefined {
  const century = Number(yearText) < 70 ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= limits.earliestYear && year <= limits.latestYear
    ? [year, month, day].map((part) => String(part).padStart(2, '0')).join('-')
    : undefined;
}

function parseDateInOrder(text: string, order: DateOrder): CalendarDate | undefined {
  if (/^\d{5}$/.test(text))
    return parseDateInOrder(fromDayNumber(Number(text) - EPOCH_SERIAL_NUMBER), order);

  const dateText = splitDateAndTime(text)?.dateText ?? text;
  const words = splitDateWords(dateText.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'));
  if (words.length === 4 && parseWeekday(words[0] ?? '')) words.shift();
  if (words.length !== 3) return undefined;

  const [first = '', second = '', third = ''] = words;
  const leadingMonth = parseMonthName(first);
  const middleMonth = parseMonthName(second);
  if (leadingMonth) return buildDate(third, leadingMonth, Number(second));
  if (first.length === 4) return buildDate(first, middleMonth ?? Number(second), Number(third));
  if (middleMonth) return buildDate(third, middleMonth, Number(first));
  return order === 'dayFirst'
    ? buildDate(third, Number(second), Number(first))
    : buildDate(third, Number(first), Number(second));
}

/** The dates that `text` can mean: none, one, or two while `order` is unknown. */
export function parseDates(text: string, order?: DateOrder): CalendarDate[] {
  const orders: DateOrder[] = order ? [order] : ['dayFirst', 'monthFirst'];
  return [...new Set(orders.flatMap((candidate) => parseDateInOrder(text, candidate) ?? []))];
}

/** The order that the file's own dates prove. It is asked when they prove neither, or both. */
export function resolveDateOrder(
  dateTexts: string[],
  { askQuestion }: Questionnaire,
): DateOrder | undefined {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate;
  for (const text of new Set(dateTexts)) {
    const dayFirst = parseDateInOrder(text, 'dayFirst');
    const monthFirst = parseDateInOrder(text, 'monthFirst');
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguousDate ??= { text, dayFirst, monthFirst };
    else provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  if (!ambiguousDate) return undefined;
  if (provenOrders.size === 1) return [...provenOrders][0];

  return askQuestion({
    id: 'dateOrder',
    type: 'choice',
    text: `Does the day or the month come first in ${quoteText(ambiguousDate.text)}?`,
    options: [
      { value: 'dayFirst', label: `Day first: ${formatDate(ambiguousDate.dayFirst)}` },
      { value: 'monthFirst', label: `Month first: ${formatDate(ambiguousDate.monthFirst)}` },
    ],
  }) as DateOrder | undefined;
}
