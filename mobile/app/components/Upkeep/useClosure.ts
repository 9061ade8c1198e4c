import type {Closure, Entry} from '@village/contract/directory/entry';
import {today} from '@village/contract/time/clock';

import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {useUpkeepTexts} from '../../locales/upkeep';
import {useWrite} from '../../services/api/useWrite';
import {showToast} from '../../ui/showToast';
import {useConfirm} from '../../ui/useConfirm';
import {describeClosure} from '../Hours/describeWeek';
import {useWording} from '../Hours/wording';

export function useClosure(entry: Entry) {
  const t = useUpkeepTexts();
  const wording = useWording();
  const confirm = useConfirm();
  const day = today(useVillage().clock, useNow());
  const write = useWrite('PATCH /villages/:slug/entries/:id', {
    onDone: saved =>
      showToast(t(saved.closure ? 'closureSaved' : 'reopened'), {
        tone: 'success',
      }),
  });
  const save = (closure: Closure | null) =>
    write.send({params: {id: entry.id}, body: {closure}});

  const current =
    entry.closure && entry.closure.until >= day ? entry.closure : null;
  const summary = current && describeClosure(current, wording);

  // An entry holds one closure, so a planned one is never dropped unasked.
  async function closeToday(): Promise<void> {
    const question = {title: t('replaceClosure'), confirmLabel: t('replace')};
    if (!summary || (await confirm({...question, message: summary}))) {
      await save({from: day, until: day});
    }
  }

  return {
    today: day,
    current,
    summary,
    hasBegun: current !== null && current.from <= day,
    disabled: write.disabled,
    closeToday,
    end: () => save(null),
  };
}
