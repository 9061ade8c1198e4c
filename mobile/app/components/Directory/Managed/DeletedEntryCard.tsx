import type {Instant} from '@village/contract/api';
import {RESTORE_DAYS, type Entry} from '@village/contract/directory/entry';
import {DAY_MS} from '@village/contract/time/days';

import {useFormat} from '../../../common/useFormat';
import {useVillage} from '../../../common/useVillage';
import {useManagedEntriesTexts} from '../../../locales/managedEntries';
import {useWrite} from '../../../services/api/useWrite';
import {Button} from '../../../ui/Button';
import {showToast} from '../../../ui/showToast';
import {ThumbCard} from '../../../ui/ThumbCard';
import {EntryThumb} from '../EntryThumb';

interface Props {
  entry: Entry;
  deletedAt: Instant;
}

export function DeletedEntryCard({entry, deletedAt}: Props) {
  const t = useManagedEntriesTexts();
  const format = useFormat(useVillage().clock);
  const restore = useWrite('POST /villages/:slug/entries/:id/restore', {
    onDone: () => showToast(t('wasRestored'), {tone: 'success'}),
  });
  const day = format.date(Date.parse(deletedAt) + RESTORE_DAYS * DAY_MS);

  return (
    <ThumbCard
      title={entry.name}
      subtitle={t('restorable', {day})}
      thumb={<EntryThumb entry={entry} />}
      footer={
        <Button
          variant="outline"
          icon="restore"
          label={t('restore')}
          accessibilityLabel={t('restoreNamed', {name: entry.name})}
          loading={restore.isSending}
          disabled={restore.disabled}
          onPress={() => restore.send({params: {id: entry.id}})}
        />
      }
    />
  );
}
