import type {Day} from '@village/contract/api';
import type {Closure, Entry} from '@village/contract/directory/entry';
import {closureSchema} from '@village/contract/directory/schemas';

import {SubmitButton} from '../../common/forms/SubmitButton';
import {useApiForm} from '../../common/forms/useApiForm';
import {useUpkeepTexts} from '../../locales/upkeep';
import {callApi} from '../../services/api/callApi';
import {DayField} from '../../ui/fields/DayField';
import {Sheet} from '../../ui/Sheet';
import {showToast} from '../../ui/showToast';

interface Props {
  entry: Entry;
  current: Closure | null;
  today: Day;
  onClose: () => void;
}

export function AwaySheet({entry, current, today, onClose}: Props) {
  const t = useUpkeepTexts();
  const form = useApiForm({
    schema: closureSchema,
    defaultValues: {
      from: current?.from ?? today,
      until: current?.until ?? null,
    },
    submit: closure =>
      callApi('PATCH /villages/:slug/entries/:id', {
        params: {slug: entry.village, id: entry.id},
        body: {closure},
      }),
    onDone: () => {
      onClose();
      showToast(t('closureSaved'), {tone: 'success'});
    },
  });
  return (
    <Sheet
      visible
      title={t('awayTitle')}
      onClose={onClose}
      footer={<SubmitButton form={form} />}>
      <DayField control={form.control} name="from" label={t('firstDay')} />
      <DayField
        control={form.control}
        name="until"
        label={t('lastDay')}
        hint={t('endsByItself')}
        min={today}
      />
    </Sheet>
  );
}
