import Joi from 'joi';
import { DateTime, IANAZone } from 'luxon';

import type { CalendarDate, ClockTime, Instant } from '../time/calendar';

import { limits } from './limits';
import { defineShape, refine, type Shape } from './shape';

interface TextOptions {
  maxLength?: number;
  allowEmpty?: boolean;
  multiline?: boolean;
}

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;
const LAYOUT_CHARACTERS = /[\t\r\n]/g;

/** Text that a user types. It is trimmed. */
export function text(options: TextOptions = {}): Shape<string> {
  const { maxLength = limits.lineLength, allowEmpty = false, multiline = false } = options;
  const trimmedText = defineShape<string>(() => {
    const schema = Joi.string().trim().max(maxLength);
    return allowEmpty ? schema.allow('') : schema;
  });
  return refine(trimmedText, (value) =>
    UNSTORABLE_CHARACTER.test(multiline ? value.replace(LAYOUT_CHARACTERS, '') : value)
      ? 'Remove line breaks and invisible characters'
      : undefined,
  );
}

export const reason = text({ maxLength: 500, multiline: true });

/** A string that the server made, such as a token, a cursor or a URL. */
export const opaqueString = defineShape<string>(() =>
  Joi.string()
    .max(limits.tokenLength)
    .pattern(/^[ -~]+$/),
);

export const boolean = defineShape<boolean>(() => Joi.boolean());

export function number(min: number, max: number): Shape<number> {
  return defineShape(() => Joi.number().min(min).max(max));
}

export const hours = number(0, Number.MAX_SAFE_INTEGER);

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

export function integer(min = 0, max = MAX_POSTGRES_INTEGER): Shape<number> {
  return defineShape(() => Joi.number().integer().min(min).max(max));
}

export const uuid = defineShape<string>(() =>
  Joi.string().lowercase().guid({ separator: '-', wrapper: false }),
);

function findYearProblem(year: number): string | undefined {
  return year < limits.earliestYear || year > limits.latestYear
    ? `Use a year from ${limits.earliestYear} to ${limits.latestYear}`
    : undefined;
}

const INSTANT_PATTERN =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,3})?)?(Z|[+-](0\d|1[0-4]):?[0-5]\d)$/;

/** Avoids luxon's ISO parser, which is slow for a check that most requests run twice. */
function isValidInstant(value: string): boolean {
  if (!INSTANT_PATTERN.test(value) || Number.isNaN(Date.parse(value))) return false;
  // Date rolls 30 February over into March.
  return new Date(value.slice(0, 10)).getUTCDate() === Number(value.slice(8, 10));
}

export const instant = refine(
  // Cut to milliseconds, so that PostgreSQL and JavaScript compare the same value.
  defineShape<Instant>(() =>
    Joi.string()
      .replace(/(\.\d{3})\d+/, '$1')
      .description('ISO 8601 with an offset'),
  ),
  (value) =>
    isValidInstant(value)
      ? findYearProblem(new Date(value).getUTCFullYear())
      : 'Use a date and time with an offset, such as 2027-05-15T18:00:00+02:00 (in a URL, + is %2B)',
);

export const calendarDate = refine(
  defineShape<CalendarDate>(() => Joi.string().trim().description('YYYY-MM-DD')),
  (value) => {
    const dateTime = DateTime.fromFormat(value, 'yyyy-MM-dd', { zone: 'utc' });
    return dateTime.isValid
      ? findYearProblem(dateTime.year)
      : 'Enter a real date, such as 2027-05-15';
  },
);

export const clockTime = refine(
  defineShape<ClockTime>(() => Joi.string().trim()),
  (value) => (/^([01]\d|2[0-3]):[0-5]\d$/.test(value) ? undefined : 'Enter a time such as 18:00'),
);

// Intl also accepts bare offsets, which PostgreSQL reads with the opposite sign.
const ZONE_NAME_PATTERN = /^[A-Za-z][\w+/-]*$/;

export const timeZone = refine(text({ maxLength: 64 }), (value) =>
  ZONE_NAME_PATTERN.test(value) && IANAZone.isValidZone(value)
    ? undefined
    : 'Enter a time zone such as Europe/Berlin',
);

// joi's browser build, which React Native gets, rejects reserved domains unless `tlds` is off.
export const email = defineShape<string>(() =>
  Joi.string()
    .trim()
    .max(254)
    .email({ tlds: false })
    // joi's `lowercase` follows the locale, and a Turkish one turns "I" into a dotless "ı".
    .custom((value: string) => value.toLowerCase()),
);
