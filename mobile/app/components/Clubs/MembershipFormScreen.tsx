import {entryChangesSchema} from '@village/contract/directory/schemas';

import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {WithRecord} from '../../common/forms/WithRecord';
import {useSlug} from '../../common/useSlug';
import {useClubTexts} from '../../locales/clubs';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {TextField} from '../../ui/fields/TextField';
import {useEntry} from '../Directory/useEntry';

export function MembershipFormScreen({
  entryId: id,
}: ScreenProps<'MembershipForm'>) {
  const t = useClubTexts();
  const go = useGo();
  const slug = useSlug();
  const reading = useEntry(id);
  const {howToJoin = '', yearlyFee = '', rna = null} = reading.data ?? {};
  const form = useApiForm({
    schema: entryChangesSchema,
    values: {howToJoin, yearlyFee, rna},
    submit: body =>
      callApi('PATCH /villages/:slug/entries/:id', {params: {slug, id}, body}),
    onDone: go.back,
  });
  const {control} = form;

  return (
    <WithRecord id={id} reading={reading} title={t('membership')}>
      {() => (
        <FormScreen form={form} title={t('membership')}>
          <TextField
            control={control}
            name="howToJoin"
            label={t('howToJoin')}
            multiline
            optional
          />
          <TextField
            control={control}
            name="yearlyFee"
            label={t('yearlyFee')}
            placeholder={t('feeExample')}
            optional
          />
          <TextField
            control={control}
            name="rna"
            kind="code"
            label={t('rna')}
            hint={t('rnaHint')}
            optional
          />
        </FormScreen>
      )}
    </WithRecord>
  );
}
