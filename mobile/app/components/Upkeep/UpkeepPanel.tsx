import type {Entry} from '@village/contract/directory/entry';
import {View} from 'react-native';

import {useRole} from '../../auth/useRole';
import {layout} from '../../styles/layout';
import {EntryCorrections} from './EntryCorrections';
import {HoursActions} from './HoursActions';

/** What an entry's publishers and the operator do to keep it true. */
export function UpkeepPanel({entry}: {entry: Entry}) {
  if (!useRole(entry.village).canManage(entry.id)) {
    return null;
  }
  return (
    <View style={layout.stack}>
      <EntryCorrections entryId={entry.id} />
      <HoursActions entry={entry} />
    </View>
  );
}
