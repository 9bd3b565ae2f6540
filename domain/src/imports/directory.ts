import type { Site } from '../api/sites';
import type { User } from '../api/users';
import { groupBy } from '../collections/group-by';

import { quoteText, toText } from './cells';
import type { Questionnaire } from './questions';
import type { RowReader } from './row-reader';

export type NamedPerson = Pick<User, 'id' | 'fullName' | 'email' | 'guardId'>;
type NamedSite = Pick<Site, 'id' | 'name' | 'address'>;

/** With `isAmbiguous`, several records match and the question about them is still open. */
export type Lookup<Item> = (text: string) => { match?: Item; isAmbiguous?: boolean };

interface LookupRules<Item> {
  noun: string;
  toKey: (text: string) => string;
  listNames: (item: Item) => string[];
  describeItem: (item: Item) => string;
}

function createLookup<Item extends { id: string }>(
  items: Item[],
  { askQuestion }: Questionnaire,
  { noun, toKey, listNames, describeItem }: LookupRules<Item>,
): Lookup<Item> {
  const entries = items.flatMap((item) =>
    [...new Set(listNames(item).map(toKey))].filter(Boolean).map((key) => ({ key, item })),
  );
  const entriesByKey = groupBy(entries, ({ key }) => key);
  const resultByText = new Map<string, ReturnType<Lookup<Item>>>();

  function findMatch(text: string) {
    const candidates = entriesByKey.get(toKey(text))?.map(({ item }) => item) ?? [];
    if (candidates.length < 2) return { match: candidates[0] };
    const chosenId = askQuestion({
      id: `${noun}:${toKey(text)}`,
      type: 'choice',
      text: `Which ${noun} is ${quoteText(text)}?`,
      options: candidates.map((item) => ({ value: item.id, label: describeItem(item) })),
    });
    return { match: candidates.find(({ id }) => id === chosenId), isAmbiguous: !chosenId };
  }

  return (text) => {
    const result = resultByText.get(text) ?? findMatch(text);
    resultByText.set(text, result);
    return result;
  };
}

/** "Haddad, Amira" equals "amira haddad", and the guard ID "0042" equals the number 42. */
export function getPersonKey(text: string): string {
  return toText(text)
    .toLowerCase()
    .replace(/^0+(?=[1-9]\d*$)/, '')
    .split(/[ ,]+/)
    .sort()
    .join(' ');
}

export function getSiteKey(text: string): string {
  return toText(text).toLowerCase();
}

/** Tells apart two sites with one name. */
export function getSiteLabel({ name, address }: Omit<NamedSite, 'id'>): string {
  return `${name}, ${toText(address)}`;
}

/** Finds a person by email, guard ID or name. */
export function createPersonLookup<Person extends NamedPerson>(
  people: Person[],
  questionnaire: Questionnaire,
) {
  return createLookup(people, questionnaire, {
    noun: 'person',
    toKey: getPersonKey,
    listNames: ({ email, guardId, fullName }) => [email, guardId, fullName],
    describeItem: ({ fullName, email }) => `${fullName}, ${email}`,
  });
}

/** Finds a site by its name or by `getSiteLabel`. */
export function createSiteLookup<Item extends NamedSite>(
  sites: Item[],
  questionnaire: Questionnaire,
) {
  return createLookup(sites, questionnaire, {
    noun: 'site',
    toKey: getSiteKey,
    listNames: (site) => [site.name, getSiteLabel(site)],
    describeItem: getSiteLabel,
  });
}

/** Beside a first name, a column "Name" holds either the last name or the whole one. */
export function getFullName({ getText }: RowReader): string {
  const [name, firstName, lastName] = [
    getText('fullName'),
    getText('firstName'),
    getText('lastName'),
  ];
  if (!name) return `${firstName} ${lastName}`.trim();
  const isInName = (part: string) => !part || ` ${name.replace(/,/g, '')} `.includes(` ${part} `);
  if (!lastName && !isInName(firstName)) return `${firstName} ${name}`;
  return !firstName && !isInName(lastName) ? `${name} ${lastName}` : name;
}
