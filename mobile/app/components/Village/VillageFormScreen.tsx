import {formatPhone} from '@village/contract/validation/phone';
import {villageProfileSchema} from '@village/contract/villages/schemas';
import type {VillageProfile} from '@village/contract/villages/village';

import {FormScreen} from '../../common/forms/FormScreen';
import {PictureField} from '../../common/forms/PictureField';
import {useApiForm} from '../../common/forms/useApiForm';
import {useVillage} from '../../common/useVillage';
import {useVillageTexts} from '../../locales/village';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {TextField} from '../../ui/fields/TextField';
import {Section} from '../../ui/Section';
import {showToast} from '../../ui/showToast';
import {HoursField} from '../Hours/HoursField';

export function VillageFormScreen() {
  const t = useVillageTexts();
  const go = useGo();
  const village = useVillage();
  const profile: VillageProfile = {
    ...village,
    townHallPhone: village.townHallPhone && formatPhone(village.townHallPhone),
  };
  const form = useApiForm({
    schema: villageProfileSchema,
    values: profile,
    submit: body =>
      callApi('PATCH /villages/:slug', {params: {slug: village.slug}, body}),
    onDone() {
      showToast(t('saved'), {tone: 'success'});
      go.back();
    },
  });
  const {control} = form;

  return (
    <FormScreen form={form} title={t('formTitle')}>
      <TextField control={control} name="name" label={t('name')} />
      <PictureField
        control={control}
        name="pictureUrl"
        label={t('picture')}
        optional
      />
      <TextField
        control={control}
        name="welcome"
        label={t('welcome')}
        multiline
        optional
      />
      <Section title={t('townHall')} />
      <TextField
        control={control}
        name="townHallAddress"
        label={t('address')}
        optional
      />
      <TextField
        control={control}
        name="townHallPhone"
        kind="phone"
        label={t('phone')}
        optional
      />
      <TextField
        control={control}
        name="townHallEmail"
        kind="email"
        label={t('email')}
        optional
      />
      <TextField
        control={control}
        name="townHallWebsite"
        kind="url"
        label={t('website')}
        optional
      />
      <HoursField control={control} name="townHallHours" label={t('hours')} />
    </FormScreen>
  );
}
