import type { ImportKind } from '../api/import-report';

interface ColumnDefinition {
  heading: string;
  /** Other usual headings, separated by commas. */
  aliases: string;
  /** The template's value. A column without one is read, and never written. */
  example?: string;
}

const personColumns = {
  fullName: {
    heading: 'Name',
    aliases:
      'full name, employee, employee name, guard, guard name, officer, officer name, staff, staff name, staff member, person, mitarbeiter',
    example: 'Alex Example',
  },
  firstName: { heading: 'First name', aliases: 'given name, forename, vorname' },
  lastName: { heading: 'Last name', aliases: 'surname, family name, nachname' },
  email: {
    heading: 'Email',
    aliases: 'email address, mail, work email, employee email, email adresse',
    example: 'alex@example.com',
  },
  guardId: {
    heading: 'Guard ID',
    aliases:
      'guard number, badge, badge number, badge id, licence number, license number, sia number, sia licence number, staff number, staff id, employee number, employee id, personnel number, bewacher id, personalnummer',
  },
};

const phone = {
  heading: 'Phone',
  aliases:
    'phone number, mobile, mobile number, mobile phone, cell, cell phone, telephone, telephone number, tel, contact number, site phone, telefon, telefonnummer, handy, mobil',
  example: '+44 7700 900123',
};

const columnsByKind = {
  people: {
    ...personColumns,
    guardId: { ...personColumns.guardId, example: '0012345' },
    phone,
    address: { heading: 'Address', aliases: 'home address, adresse, anschrift', example: '' },
    emergencyContact: {
      heading: 'Emergency contact',
      aliases: 'next of kin, notfallkontakt',
      example: '',
    },
    qualification: {
      heading: 'Qualification',
      aliases:
        'qualifications, qualification name, licence, license, licence type, license type, certificate, certification, training, qualifikation',
      example: 'First aid',
    },
    grantedOn: {
      heading: 'Granted on',
      aliases:
        'granted, issued, issued on, issue date, date issued, date of issue, valid from, obtained, ausgestellt am, gültig ab',
      example: '2026-03-14',
    },
    validUntil: {
      heading: 'Valid until',
      aliases:
        'valid to, valid till, expires, expires on, expiry, expiry date, expiration, expiration date, date of expiry, exp date, licence expiry, licence expiry date, license expiry, license expiration, license expiration date, sia expiry, sia expiry date, badge expiry, gültig bis, ablaufdatum',
      example: '2029-03-13',
    },
    withdrawnOn: {
      heading: 'Withdrawn on',
      aliases: 'withdrawn, revoked, revoked on',
      example: '',
    },
  },
  sites: {
    name: {
      heading: 'Name',
      aliases: 'site, site name, location, location name, objekt',
      example: 'Example Gate',
    },
    address: {
      heading: 'Address',
      aliases: 'site address, street, street address, full address, adresse, anschrift, straße',
      example: 'Quay Street 1, 20457 Hamburg',
    },
    postcode: { heading: 'Postcode', aliases: 'postal code, zip, zip code, plz' },
    city: { heading: 'City', aliases: 'town, ort, stadt' },
    lat: { heading: 'Latitude', aliases: 'breitengrad', example: '53.5436' },
    lng: { heading: 'Longitude', aliases: 'lon, long, längengrad', example: '9.9886' },
    coordinates: {
      heading: 'Coordinates',
      aliases: 'gps, position, lat lng, lat long, map, map link, koordinaten',
    },
    timeZone: { heading: 'Time zone', aliases: 'zeitzone', example: '' },
    requiredQualifications: {
      heading: 'Required qualifications',
      aliases: 'required qualification, qualifications, qualification, requires, requirements',
      example: '',
    },
    instructions: {
      heading: 'Instructions',
      aliases: 'site instructions, post orders, dienstanweisung',
      example: 'Report to the gatehouse',
    },
    phone,
  },
  shifts: {
    ...personColumns,
    site: {
      heading: 'Site',
      aliases: 'site name, location, venue, place, objekt, einsatzort',
      example: 'Example Gate',
    },
    date: { heading: 'Date', aliases: 'shift date, start date, datum, day', example: '2027-05-15' },
    startTime: {
      heading: 'Start',
      aliases: 'starts, start at, shift start, from, time in, begin, beginn, von',
      example: '18:00',
    },
    endTime: {
      heading: 'End',
      aliases: 'ends, end at, shift end, to, until, time out, finish, finish time, ende, bis',
      example: '02:00',
    },
    endDate: { heading: 'End date', aliases: 'finish date, enddatum' },
    times: { heading: 'Start and end', aliases: 'time, times, shift time, shift times, zeit' },
    notes: {
      heading: 'Notes',
      aliases: 'note, comment, comments, remark, remarks, bemerkung',
      example: 'Bring a torch',
    },
  },
} satisfies Record<ImportKind, Record<string, ColumnDefinition>>;

export type Field<Kind extends ImportKind = ImportKind> = Kind extends ImportKind
  ? keyof (typeof columnsByKind)[Kind]
  : never;

export const PERSON_FIELDS: Field[] = ['email', 'guardId', 'fullName', 'lastName'];

/** What a column is read as when it is no field. */
export const IGNORED_COLUMN = 'ignore';
export const DAY_COLUMN = 'day';

export function listColumnDefinitions<Kind extends ImportKind>(kind: Kind) {
  return Object.entries<ColumnDefinition>(columnsByKind[kind]).map(([field, definition]) => ({
    field: field as Field<Kind>,
    ...definition,
  }));
}
