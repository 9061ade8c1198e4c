import type {PushTargetType} from '@village/contract/notifications/target';
import {useEffect} from 'react';
import type {Control} from 'react-hook-form';

import {FailureState} from '../../../common/FailureState';
import {usePushComposerTexts} from '../../../locales/pushComposer';
import {useUiTexts} from '../../../locales/ui';
import {usePages} from '../../../services/api/usePages';
import {SelectField} from '../../../ui/fields/SelectField';
import type {PushValues} from './pushForm';
import {labelOf, TARGET_LISTS, type ListedItem} from './targetLists';

interface Props {
  control: Control<PushValues>;
  type: PushTargetType;
}

export function TargetField({control, type}: Props) {
  const t = usePushComposerTexts();
  const ui = useUiTexts();
  const {data, error, refresh, loadMore, isCutShort} = usePages(
    TARGET_LISTS[type],
  );

  // The picker searches the whole list, so it needs every page.
  useEffect(() => {
    if (!isCutShort) {
      loadMore?.();
    }
  }, [loadMore, isCutShort]);

  if (!data && error) {
    return <FailureState error={error} onRetry={refresh} />;
  }
  const items: ListedItem[] = data?.items ?? [];
  return (
    <SelectField
      control={control}
      name="target"
      label={t('target')}
      placeholder={data ? undefined : ui('loading')}
      hint={data && items.length === 0 ? t('noTargets') : undefined}
      disabled={items.length === 0}
      options={items.map(item => ({
        value: `${type}:${item.id}`,
        label: labelOf(item),
      }))}
      searchable
    />
  );
}
