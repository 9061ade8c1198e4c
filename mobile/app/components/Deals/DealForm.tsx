import type {Deal, DealInput} from '@village/contract/deals/deal';
import {dealSchema} from '@village/contract/deals/schemas';
import {today} from '@village/contract/time/clock';
import {shiftDay} from '@village/contract/time/days';

import {useRole} from '../../auth/useRole';
import {DeleteButton} from '../../common/DeleteButton';
import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useVillage} from '../../common/useVillage';
import {useDealTexts} from '../../locales/deals';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {useWrite} from '../../services/api/useWrite';
import {DayField} from '../../ui/fields/DayField';
import {SelectField} from '../../ui/fields/SelectField';
import {TextField} from '../../ui/fields/TextField';
import {useOwnEntryOptions} from '../Directory/useOwnEntryOptions';
import {PushField} from '../Publications/PushField';
import {tellPublished} from '../Publications/tellPublished';

const USUAL_DAYS = 14;

interface Props {
  deal?: Deal;
  entryId?: string;
}

export function DealForm({deal, entryId}: Props) {
  const t = useDealTexts();
  const go = useGo();
  const {slug, clock} = useVillage();
  const {entryIds} = useRole();
  const entries = useOwnEntryOptions();
  const values: DealInput = deal ?? {
    entryId: entryId ?? entryIds[0] ?? '',
    title: '',
    conditions: '',
    code: null,
    validFrom: today(clock),
    validTo: shiftDay(today(clock), USUAL_DAYS),
    push: false,
  };
  const form = useApiForm({
    schema: dealSchema,
    values,
    async submit(body) {
      const saved = await (deal
        ? callApi('PATCH /villages/:slug/deals/:id', {
            params: {slug, id: deal.id},
            body,
          })
        : callApi('POST /villages/:slug/deals', {params: {slug}, body}));
      tellPublished(saved, body.push);
    },
    onDone: go.back,
  });
  const remove = useWrite('DELETE /villages/:slug/deals/:id', {
    onDone: go.back,
  });
  const {control} = form;
  const choosesEntry =
    !deal && !entryId && (entries.length > 1 || !values.entryId);

  return (
    <FormScreen
      form={form}
      title={t(deal ? 'editTitle' : 'add')}
      after={
        deal && (
          <DeleteButton
            question={t('deleteQuestion')}
            disabled={remove.disabled}
            onDelete={() => remove.send({params: {id: deal.id}})}
          />
        )
      }>
      {choosesEntry && (
        <SelectField
          control={control}
          name="entryId"
          label={t('entry')}
          options={entries}
          searchable
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('dealTitle')}
        maxLength={80}
      />
      <TextField
        control={control}
        name="conditions"
        label={t('conditions')}
        multiline
        optional
      />
      <TextField
        control={control}
        name="code"
        kind="code"
        label={t('code')}
        hint={t('codeHint')}
        optional
      />
      <DayField control={control} name="validFrom" label={t('validFrom')} />
      <DayField control={control} name="validTo" label={t('validTo')} />
      {!deal && <PushField control={control} name="push" audience="toDeals" />}
    </FormScreen>
  );
}
