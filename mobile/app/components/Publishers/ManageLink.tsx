import {useRole} from '../../auth/useRole';
import {usePublisherTexts} from '../../locales/publishers';
import {useGo} from '../../navigation/useGo';
import {Button} from '../../ui/Button';
import type {SectionProps} from '../Directory/EntryDetail/sectionProps';

/** On an entry's page, for its publishers and the operator. */
export function ManageLink({entry}: SectionProps) {
  const t = usePublisherTexts();
  const go = useGo();
  return (
    useRole().canManage(entry.id) && (
      <Button
        label={t('space')}
        icon="bullhorn-outline"
        variant="outline"
        onPress={() => go.push('PublisherSpace', {entryId: entry.id})}
      />
    )
  );
}
