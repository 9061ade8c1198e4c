import {
  NUMBER_GROUPS,
  type ImportantNumber,
  type NumberInput,
} from '@village/contract/numbers/number';
import {numberSchema} from '@village/contract/numbers/schemas';
import {labelOfId} from '@village/contract/text/labels';

import {DeleteButton} from '../../common/DeleteButton';
import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useVillage} from '../../common/useVillage';
import {useNumberTexts} from '../../locales/numbers';
import {useLanguage} from '../../locales/useLanguage';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {useWrite} from '../../services/api/useWrite';
import {ChoiceField} from '../../ui/fields/ChoiceField';
import {InstantField} from '../../ui/fields/InstantField';
import {TextField} from '../../ui/fields/TextField';

const BLANK: NumberInput = {
  group: 'health',
  label: '',
  phone: '',
  note: null,
  validFrom: null,
  validTo: null,
};

export function NumberForm({number}: {number?: ImportantNumber}) {
  const t = useNumberTexts();
  const language = useLanguage();
  const go = useGo();
  const {slug, clock} = useVillage();
  const values: NumberInput = number ?? BLANK;
  const form = useApiForm({
    schema: numberSchema,
    values,
    submit: body =>
      number
        ? callApi('PATCH /villages/:slug/numbers/:id', {
            params: {slug, id: number.id},
            body,
          })
        : callApi('POST /villages/:slug/numbers', {params: {slug}, body}),
    onDone: go.back,
  });
  const remove = useWrite('DELETE /villages/:slug/numbers/:id', {
    onDone: go.back,
  });
  const {control} = form;
  const groups = [...new Set([...Object.keys(NUMBER_GROUPS), values.group])];

  return (
    <FormScreen
      form={form}
      title={t(number ? 'editTitle' : 'add')}
      after={
        number && (
          <DeleteButton
            question={t('deleteQuestion')}
            disabled={remove.disabled}
            onDelete={() => remove.send({params: {id: number.id}})}
          />
        )
      }>
      <ChoiceField
        control={control}
        name="group"
        label={t('group')}
        options={groups.map(value => ({
          value,
          label: labelOfId(NUMBER_GROUPS, value, language),
        }))}
      />
      <TextField control={control} name="label" label={t('label')} />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('phone')}
      />
      <TextField control={control} name="note" label={t('note')} optional />
      <InstantField
        control={control}
        name="validFrom"
        clock={clock}
        label={t('validFrom')}
        optional
      />
      <InstantField
        control={control}
        name="validTo"
        clock={clock}
        label={t('validTo')}
        hint={t('dutyHint')}
        optional
      />
    </FormScreen>
  );
}
