import {ReadingView} from '../../../common/ReadingView';
import {useReportTexts} from '../../../locales/lostFound';
import {EntryCard} from '../../Directory/EntryCard';
import {useEntry} from '../../Directory/useEntry';

export function DropOffEntry({id}: {id: string}) {
  const t = useReportTexts();
  return (
    <ReadingView reading={useEntry(id)} missing={t('dropOffGone')}>
      {entry => <EntryCard entry={entry} />}
    </ReadingView>
  );
}
