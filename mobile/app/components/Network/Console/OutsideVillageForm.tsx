import {writeCoordinates} from '@village/contract/directory/coordinates';
import type {
  OutsideVillage,
  OutsideVillageInput,
} from '@village/contract/network/network';
import {outsideVillageSchema} from '@village/contract/network/schemas';

import {DeleteButton} from '../../../common/DeleteButton';
import {FormScreen} from '../../../common/forms/FormScreen';
import {pastedPosition, positionOrZero} from '../../../common/forms/position';
import {useApiForm} from '../../../common/forms/useApiForm';
import {useSlug} from '../../../common/useSlug';
import {useNeighbourTexts} from '../../../locales/neighbours';
import {useSetupTexts} from '../../../locales/setup';
import {useGo} from '../../../navigation/useGo';
import {callApi} from '../../../services/api/callApi';
import {useWrite} from '../../../services/api/useWrite';
import {TextField} from '../../../ui/fields/TextField';

const schema = outsideVillageSchema.append<
  OutsideVillageInput & {position?: string}
>({position: pastedPosition.strip()});

const LINKS = ['website', 'androidUrl', 'iosUrl'] as const;
const BLANK = {
  name: '',
  postcode: null,
  website: null,
  androidUrl: null,
  iosUrl: null,
};

export function OutsideVillageForm({village}: {village?: OutsideVillage}) {
  const t = useNeighbourTexts();
  const setup = useSetupTexts();
  const go = useGo();
  const slug = useSlug();
  const form = useApiForm({
    schema,
    values: {
      ...BLANK,
      ...village,
      position: village ? writeCoordinates(village) : '',
    },
    toInput: values => ({...values, ...positionOrZero(values.position)}),
    submit: body =>
      village
        ? callApi('PUT /villages/:slug/outside-villages/:id', {
            params: {slug, id: village.id},
            body,
          })
        : callApi('POST /villages/:slug/outside-villages', {
            params: {slug},
            body,
          }),
    onDone: go.back,
  });
  const remove = useWrite('DELETE /villages/:slug/outside-villages/:id', {
    onDone: go.back,
  });
  const {control} = form;

  return (
    <FormScreen
      form={form}
      title={t('outsideTitle')}
      after={
        village && (
          <DeleteButton
            question={t('deleteOutside')}
            disabled={remove.disabled}
            onDelete={() => remove.send({params: {id: village.id}})}
          />
        )
      }>
      <TextField control={control} name="name" label={setup('name')} />
      <TextField
        control={control}
        name="postcode"
        kind="digits"
        label={setup('postcode')}
        optional
      />
      <TextField
        control={control}
        name="position"
        label={setup('position')}
        hint={setup('positionHint')}
      />
      {LINKS.map(name => (
        <TextField
          key={name}
          control={control}
          name={name}
          kind="url"
          label={t(name)}
          optional
        />
      ))}
    </FormScreen>
  );
}
