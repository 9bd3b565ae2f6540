import { getNameKey } from '../qualifications/name-key';

import { quoteText, toMultilineText, toText } from './cells';
import type { RowReader } from './row-reader';

const LIST_SEPARATORS = ['\n', ';', ','];
const NO_NAME_PATTERN = /^(?:none|no|false|nein|keine)?$/i;
/** A tick or a licence number, under a heading such as "Training" or "Licence". */
const NOT_A_NAME_PATTERN = /^(?:yes|true|ja|[xyn]|\P{L}+)$/iu;

export type NameReader = ReturnType<typeof createNameReader>;

/** Returns a function that gives the qualifications in a cell, spelled as in `knownNames`. */
export function createNameReader(knownNames: string[]) {
  const nameByKey = new Map(knownNames.map((name) => [getNameKey(name), name]));

  /** Splits at each separator in turn, but never within a name that the company already uses. */
  function splitNames(text: string, [separator, ...laterSeparators]: string[]): string[] {
    const key = getNameKey(text);
    if (!separator && key && !nameByKey.has(key)) nameByKey.set(key, toText(text));
    const knownName = nameByKey.get(key);
    if (knownName) return [knownName];
    return separator
      ? text.split(separator).flatMap((part) => splitNames(part, laterSeparators))
      : [];
  }

  return (
    reader: RowReader,
    field: 'qualification' | 'requiredQualifications',
    separators = LIST_SEPARATORS,
  ): string[] => {
    const text = reader.getText(field);
    if (NO_NAME_PATTERN.test(text)) return [];
    if (NOT_A_NAME_PATTERN.test(text) && !nameByKey.has(getNameKey(text))) {
      reader.reportProblem(
        field,
        `${quoteText(text)} is not the name of a qualification. Write its name, or change what this column is read as`,
      );
      return [];
    }
    return [...new Set(splitNames(toMultilineText(reader.getCell(field)), separators))];
  };
}
