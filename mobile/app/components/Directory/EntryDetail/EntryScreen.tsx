import {ReadingScreen} from '../../../common/ReadingScreen';
import {useEntryTexts} from '../../../locales/entry';
import type {ScreenProps} from '../../../navigation/feature';
import {ManageLink} from '../../Publishers/ManageLink';
import {UpkeepPanel} from '../../Upkeep/UpkeepPanel';
import {useEntry} from '../useEntry';
import {EntryActions} from './EntryActions';
import {EntryBarActions} from './EntryBarActions';
import {EntryHeading} from './EntryHeading';
import {EntryTabs} from './EntryTabs';

export function EntryScreen({id}: ScreenProps<'Entry'>) {
  const t = useEntryTexts();
  const reading = useEntry(id);
  return (
    <ReadingScreen
      reading={reading}
      missing={t('missing')}
      ground="backdrop"
      actions={reading.data && <EntryBarActions entry={reading.data} />}>
      {entry => (
        <>
          <EntryHeading entry={entry} />
          <EntryActions entry={entry} />
          <ManageLink entry={entry} />
          <UpkeepPanel entry={entry} />
          <EntryTabs entry={entry} />
        </>
      )}
    </ReadingScreen>
  );
}
