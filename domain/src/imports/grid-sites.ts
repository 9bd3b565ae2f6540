import { quoteText, toText } from './cells';
import { getSiteKey, getSiteLabel } from './directory';
import type { DirectorySite, ShiftResolver } from './shift-resolver';
import type { Table, TableRow } from './table';

interface Section {
  subheading?: string;
  rows: TableRow[];
}

/**
 * For a grid without a Site column, gives the site of each of `rows`. The grid is for one site,
 * unless subheadings between its people name sites.
 */
export function resolveGridSites(
  { title, questionnaire }: Table,
  rows: TableRow[],
  { directory: { sites }, findSite, findPerson }: ShiftResolver,
): Map<TableRow, DirectorySite | undefined> {
  function askSite(id: string, text: string, hint: string) {
    const hintKey = getSiteKey(hint);
    const [siteInHint] = sites
      .filter(({ name }) => hintKey.includes(getSiteKey(name)))
      .sort((first, second) => second.name.length - first.name.length);
    const siteId = questionnaire.askQuestion({
      id,
      type: 'choice',
      text,
      options: sites.map((site) => ({ value: site.id, label: getSiteLabel(site) })),
      suggestion: siteInHint?.id,
    });
    return sites.find((site) => site.id === siteId);
  }

  function findSubheading({ cells }: TableRow): string | undefined {
    const [text, ...otherTexts] = cells.map(toText).filter(Boolean);
    if (!text || otherTexts.length > 0 || findPerson(text).match) return undefined;
    return text.replace(/^(?:site|objekt): ?|:$/gi, '');
  }

  function resolveSite(subheading: string | undefined) {
    if (!subheading) return askSite('site', 'Which site is this roster for?', title);
    const text = `Which site are the rows under ${quoteText(subheading)} for?`;
    return (
      findSite(subheading).match ?? askSite(`site:${getSiteKey(subheading)}`, text, subheading)
    );
  }

  const sections: Section[] = [{ rows: [] }];
  for (const row of rows) {
    const subheading = findSubheading(row);
    if (subheading) sections.push({ subheading, rows: [] });
    else sections.at(-1)?.rows.push(row);
  }
  const namesSites = sections.some(({ subheading = '' }) => {
    const { match, isAmbiguous } = findSite(subheading);
    return match ?? isAmbiguous;
  });
  const siteSections: Section[] = namesSites ? sections : [{ rows }];

  const siteByRow = new Map<TableRow, DirectorySite | undefined>();
  for (const section of siteSections.filter((candidate) => candidate.rows.length > 0)) {
    const site = resolveSite(section.subheading);
    for (const row of section.rows) siteByRow.set(row, site);
  }
  return siteByRow;
}
