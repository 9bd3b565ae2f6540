import type { Selectable } from 'kysely';

import type { ExpiringCredential } from '@scheduling/domain/api/credentials';

import type { DB as Tables } from './schema.generated';

/** Typed by hand, because PostgreSQL reports every column of a view as nullable. */
interface Views {
  qualificationDetails: Selectable<Tables['qualifications']> & {
    warnDays: number;
    isRenewed: boolean;
  };
  rosterEntries: Selectable<Tables['drafts']> & {
    state: 'draft' | 'assigned' | 'confirmed';
    isDraft: boolean;
  };
  datedCredentials: Omit<ExpiringCredential, 'userName'> & { companyId: string };
}

export type DB = Omit<Tables, keyof Views> & Views;
