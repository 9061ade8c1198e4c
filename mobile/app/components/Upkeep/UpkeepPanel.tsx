import type {Entry} from '@village/contract/directory/entry';
import {Suspense, lazy} from 'react';

import {useRole} from '../../auth/useRole';

// Residents never load the forms and validation that managing needs.
const ManagerPanel = lazy(() =>
  import('./ManagerPanel').then(m => ({default: m.ManagerPanel})),
);

/** What an entry's publishers and the operator do to keep it true. */
export function UpkeepPanel({entry}: {entry: Entry}) {
  return useRole(entry.village).canManage(entry.id) ? (
    <Suspense>
      <ManagerPanel entry={entry} />
    </Suspense>
  ) : null;
}
