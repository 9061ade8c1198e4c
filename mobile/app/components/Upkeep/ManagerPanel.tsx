import type {Entry} from '@village/contract/directory/entry';
import {View} from 'react-native';

import {layout} from '../../styles/layout';
import {EntryCorrections} from './EntryCorrections';
import {HoursActions} from './HoursActions';

export function ManagerPanel({entry}: {entry: Entry}) {
  return (
    <View style={layout.stack}>
      <EntryCorrections entryId={entry.id} />
      <HoursActions entry={entry} />
    </View>
  );
}
