import {ReadingScreen} from '../../../common/ReadingScreen';
import {useEntryTexts} from '../../../locales/entry';
import {useEntry} from '../useEntry';
import {EntryForm} from './EntryForm';

/** The form of an existing entry, once that is loaded. */
export function EntryEditor({id}: {id: string}) {
  const t = useEntryTexts();
  const reading = useEntry(id);
  return reading.data ? (
    <EntryForm entry={reading.data} kind={reading.data.kind} />
  ) : (
    <ReadingScreen reading={reading} title={t('edit')} missing={t('missing')}>
      {() => null}
    </ReadingScreen>
  );
}
