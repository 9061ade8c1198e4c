import {tradeLabel} from '@village/contract/directory/categories';
import {RESTORE_DAYS, type Entry} from '@village/contract/directory/entry';
import {useState} from 'react';

import {joinParts} from '../../../common/format';
import {useManagedEntriesTexts} from '../../../locales/managedEntries';
import {useUiTexts} from '../../../locales/ui';
import {useLanguage} from '../../../locales/useLanguage';
import {useGo} from '../../../navigation/useGo';
import {useWrite} from '../../../services/api/useWrite';
import {IconButton} from '../../../ui/IconButton';
import {MenuSheet} from '../../../ui/MenuSheet';
import {showToast} from '../../../ui/showToast';
import {ThumbCard} from '../../../ui/ThumbCard';
import {useConfirm} from '../../../ui/useConfirm';
import {EntryThumb} from '../EntryThumb';

export function ManagedEntryCard({entry}: {entry: Entry}) {
  const t = useManagedEntriesTexts();
  const ui = useUiTexts();
  const language = useLanguage();
  const go = useGo();
  const confirm = useConfirm();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {id, name} = entry;
  const deletion = useWrite('DELETE /villages/:slug/entries/:id', {
    onDone: () => showToast(t('wasDeleted')),
  });
  const edit = () => go.push('EntryForm', {id});

  async function askToDelete() {
    const isSure = await confirm({
      title: t('deleteQuestion', {name}),
      message: t('binHelp', {days: RESTORE_DAYS}),
      confirmLabel: ui('delete'),
      destructive: true,
    });
    if (isSure) {
      await deletion.send({params: {id}});
    }
  }

  const warning = joinParts(
    entry.active ? null : t('isHidden'),
    entry.dissolved ? t('isDissolved') : null,
  );
  return (
    <>
      <ThumbCard
        title={name}
        subtitle={joinParts(tradeLabel(entry, language), entry.address)}
        status={warning ? {text: warning, tone: 'danger'} : null}
        thumb={<EntryThumb entry={entry} />}
        onPress={edit}
        action={
          <IconButton
            icon="dots-vertical"
            label={t('actions', {name})}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <MenuSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={name}
        items={[
          {
            label: t('view'),
            icon: 'eye-outline',
            onPress: () => go.push('Entry', {id}),
          },
          {label: ui('edit'), icon: 'pencil-outline', onPress: edit},
          {
            label: ui('delete'),
            icon: 'trash-can-outline',
            tone: 'danger',
            disabled: deletion.disabled,
            onPress: askToDelete,
          },
        ]}
      />
    </>
  );
}
