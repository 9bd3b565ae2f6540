import { limits } from '../api/limits';

import { isPlaceholder, quoteText } from './cells';
import { IGNORE_ANSWER, type Questionnaire, TIME_OFF_ANSWER } from './questions';
import { assertWithinLimit } from './table';
import { parseTimeRanges, type TimeRange } from './times';
import { resolveTimeRange } from './twelve-hour-clock';

export type Duty = TimeRange | typeof TIME_OFF_ANSWER;

// Not "X" or "O": some firms mark a free day with them, and others a working one.
const FREE_DAY_PATTERN = /^(?:off|day off|rest|rest day|free|frei|[./])$/i;

export function parseCodeAnswer(answer: string): Duty[] | undefined {
  if (answer === IGNORE_ANSWER) return [];
  return answer === TIME_OFF_ANSWER ? [TIME_OFF_ANSWER] : parseTimeRanges(answer);
}

/** Returns a function that gives the duties in a grid's cell. An unanswered code has none. */
export function createDutyReader(questionnaire: Questionnaire) {
  const dutiesByCode = new Map<string, Duty[]>();

  function askCode(code: string): Duty[] {
    assertWithinLimit(dutiesByCode.size + 1, limits.importCodes, 'different codes');
    const answer = questionnaire.askQuestion(
      { id: `code:${code}`, type: 'code', text: `What does ${quoteText(code)} mean?`, options: [] },
      (candidate) => parseCodeAnswer(candidate) !== undefined,
    );
    const duties = parseCodeAnswer(answer ?? IGNORE_ANSWER) ?? [];
    dutiesByCode.set(code, duties);
    return duties;
  }

  return (text: string): Duty[] => {
    if (isPlaceholder(text) || FREE_DAY_PATTERN.test(text)) return [];
    const code = text.toUpperCase();
    const ranges = parseTimeRanges(text);
    if (!ranges) return dutiesByCode.get(code) ?? askCode(code);
    return ranges.map((range) => ({ ...range, ...resolveTimeRange(range, questionnaire) }));
  };
}
