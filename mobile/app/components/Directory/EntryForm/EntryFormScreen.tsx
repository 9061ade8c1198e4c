import {useRole} from '../../../auth/useRole';
import {useEntryFormTexts} from '../../../locales/entryForm';
import type {ScreenProps} from '../../../navigation/feature';
import {EmptyState} from '../../../ui/EmptyState';
import {Screen} from '../../../ui/Screen';
import {EntryEditor} from './EntryEditor';
import {EntryForm} from './EntryForm';

export function EntryFormScreen({id, kind}: ScreenProps<'EntryForm'>) {
  const t = useEntryFormTexts();
  const {canManage} = useRole();

  if (!canManage(id ?? null)) {
    return (
      <Screen scroll title={t('editTitle')}>
        <EmptyState
          icon="lock-outline"
          title={t('notYours')}
          message={t('askTownHall')}
        />
      </Screen>
    );
  }
  return id ? (
    <EntryEditor id={id} />
  ) : (
    <EntryForm kind={kind === 'association' ? kind : 'merchant'} />
  );
}
