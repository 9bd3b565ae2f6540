import type { ImportKind } from '@scheduling/domain/api/import-report';
import { importEndpoints } from '@scheduling/domain/api/imports';

/** In the order in which a company moves in: shifts name people and sites. */
export const importKinds = {
  people: {
    label: 'People',
    endpoint: importEndpoints.importPeople,
    description:
      'A row for each person, with their name and email. Repeat the person for each further qualification. New people get a temporary password on a slip to print.',
  },
  sites: {
    label: 'Sites',
    endpoint: importEndpoints.importSites,
    description:
      'A row for each site, with its name, its address, and its coordinates or a map link.',
  },
  shifts: {
    label: 'Shifts',
    endpoint: importEndpoints.importShifts,
    description:
      'A row for each shift, or your roster grid with people down the side and days across the top. Import people and sites first. Shifts arrive as drafts.',
  },
} satisfies Record<ImportKind, object>;
