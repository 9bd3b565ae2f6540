import { type Site, siteFields } from '../api/sites';
import { groupBy } from '../collections/group-by';
import { type Coordinates, parseCoordinates } from '../sites/coordinates';

import { toMultilineText, toText } from './cells';
import { createSiteLookup, getSiteKey, getSiteLabel } from './directory';
import { pickChanges, readStoredDigits } from './field-readers';
import { buildPreview, type ImportSource } from './preview';
import { createNameReader, type NameReader } from './qualification-names';
import { UNANSWERED_PROBLEM } from './questions';
import { readRows, type RowReader } from './row-reader';
import { markAsNew } from './rows';
import type { Table } from './table';

type SiteValues = Omit<Site, 'id' | 'companyId'>;

export interface StoredSites {
  sites: Site[];
  qualificationNames: string[];
}

export interface SiteWrites {
  newSites: SiteValues[];
  changedSites: (Partial<SiteValues> & { id: string })[];
}

/** Reads "53,5413", "53.5413°" or "9.98 W". */
function readDegrees(reader: RowReader, field: 'lat' | 'lng'): number | undefined {
  const text = reader.getText(field).replace(',', '.').replace('−', '-');
  const [, degrees, direction = ''] = /^([\d.]+) ?°? ?([NESW])$/i.exec(text) ?? [];
  const sign = /[SW]/i.test(direction) ? '-' : '';
  const decimalText = degrees ? sign + degrees : text.replace(/(?<=\d)°$/, '');
  return reader.readValue(field, siteFields[field], decimalText && Number(decimalText));
}

function readDegreePair(reader: RowReader): Partial<Coordinates> {
  const [lat, lng] = [readDegrees(reader, 'lat'), readDegrees(reader, 'lng')];
  if ((lat === undefined) !== (lng === undefined))
    reader.reportProblem(lat === undefined ? 'lat' : 'lng', 'Give both latitude and longitude');
  return { lat, lng };
}

function readCoordinates(reader: RowReader): Partial<Coordinates> {
  const text = reader.getText('coordinates');
  if (!text || reader.getText('lat')) return readDegreePair(reader);
  const coordinates = parseCoordinates(text);
  if (!coordinates)
    reader.reportProblem('coordinates', 'Write them like 53.5413, 9.9845, or paste a map link');
  return coordinates ?? {};
}

function getAddress({ getCell, getText }: RowReader): string {
  const street = getText('address') && toMultilineText(getCell('address'));
  const town = `${getText('postcode')} ${getText('city')}`.trim();
  return !street || street.endsWith(town) ? street : `${street}, ${town}`;
}

function readSiteValues(reader: RowReader, readNames: NameReader): Partial<SiteValues> {
  const { readValue } = reader;
  const names = readNames(reader, 'requiredQualifications');
  return {
    name: readValue('name', siteFields.name),
    address: readValue('address', siteFields.address, getAddress(reader)),
    ...readCoordinates(reader),
    timeZone: readValue('timeZone', siteFields.timeZone),
    requiredQualifications: readValue(
      'requiredQualifications',
      siteFields.requiredQualifications,
      names.length > 0 ? names : '',
    ),
    instructions: reader.readMultilineValue('instructions', siteFields.instructions),
    phone: readStoredDigits(reader, 'phone'),
  };
}

function completeNewSite(reader: RowReader, values: Partial<SiteValues>): SiteValues | undefined {
  for (const field of ['address', 'lat', 'lng'] as const) {
    if (values[field] === undefined) reader.reportProblem(field, 'Required for a new site');
  }
  const { name, address, lat, lng } = values;
  if (!name || !address || lat === undefined || lng === undefined) return undefined;
  const { timeZone = null, requiredQualifications = [], instructions = '', phone = '' } = values;
  return { name, address, lat, lng, timeZone, requiredQualifications, instructions, phone };
}

function readSites(table: Table, stored: StoredSites, writes: SiteWrites) {
  const findSite = createSiteLookup(stored.sites, table.questionnaire);
  const readNames = createNameReader(stored.qualificationNames);
  const nameIndex = table.columnIndexByField.get('name') ?? -1;
  const rowsByName = groupBy(table.rows, ({ cells }) => getSiteKey(toText(cells[nameIndex])));
  const rowNumberBySite = new Map<string, number>();

  return readRows(table, (reader) => {
    const values = readSiteValues(reader, readNames);
    reader.row.values = values;
    const { name, address = '' } = values;
    if (!name) {
      reader.reportProblem('name', 'Required');
      return;
    }

    const label = getSiteLabel({ name, address });
    // Between sites with one name, the address decides.
    const hasNamesake = rowsByName.get(getSiteKey(name))?.length !== 1;
    const { match: site, isAmbiguous } = findSite(
      hasNamesake || findSite(label).match ? label : name,
    );
    if (isAmbiguous) {
      reader.reportProblem('name', UNANSWERED_PROBLEM);
      return;
    }

    const siteKey = site?.id ?? getSiteKey(label);
    const earlierRowNumber = rowNumberBySite.get(siteKey);
    if (earlierRowNumber) {
      reader.reportProblem('name', `This site is already in row ${earlierRowNumber}`);
      return;
    }
    rowNumberBySite.set(siteKey, reader.row.row);

    if (site) {
      const changes = pickChanges(reader, site, values);
      if (reader.row.action === 'changed') writes.changedSites.push({ id: site.id, ...changes });
    } else {
      const newSite = completeNewSite(reader, values);
      if (newSite) writes.newSites.push(newSite);
      markAsNew(reader.row);
    }
  });
}

/** Compares a file with the stored sites. `writes` is complete only if the preview has no problem. */
export function planSites(source: ImportSource, stored: StoredSites) {
  const writes: SiteWrites = { newSites: [], changedSites: [] };
  const preview = buildPreview('sites', source, {
    listRequiredFields: () => [['name']],
    readTable: (table) => readSites(table, stored, writes),
  });
  return { preview, writes };
}
