import {useRole} from '../../auth/useRole';
import {usePublisherTexts} from '../../locales/publishers';
import type {ScreenProps} from '../../navigation/feature';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {EntryChooser} from './EntryChooser';
import {EntrySpace} from './EntrySpace';

export function PublisherSpaceScreen({entryId}: ScreenProps<'PublisherSpace'>) {
  const t = usePublisherTexts();
  const {entryIds, canManage} = useRole();
  const id = entryId ?? (entryIds.length === 1 ? entryIds[0] : undefined);

  if (!id) {
    return <EntryChooser />;
  }
  return canManage(id) ? (
    <EntrySpace id={id} />
  ) : (
    <Screen title={t('space')} scroll>
      <EmptyState icon="lock-outline" title={t('notYours')} />
    </Screen>
  );
}
