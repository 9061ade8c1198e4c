import {sightingSchema} from '@village/contract/lostfound/schemas';

import {useRequireUser} from '../../../auth/useRequireUser';
import {useUser} from '../../../auth/useUser';
import {FormScreen} from '../../../common/forms/FormScreen';
import {PictureField} from '../../../common/forms/PictureField';
import {useApiForm} from '../../../common/forms/useApiForm';
import {useNow} from '../../../common/useNow';
import {useVillage} from '../../../common/useVillage';
import {WriteButton} from '../../../common/WriteButton';
import {useSightingTexts} from '../../../locales/sightings';
import type {ScreenProps} from '../../../navigation/feature';
import {useGo} from '../../../navigation/useGo';
import {callApi} from '../../../services/api/callApi';
import {InstantField} from '../../../ui/fields/InstantField';
import {TextField} from '../../../ui/fields/TextField';
import {showToast} from '../../../ui/showToast';
import {Text} from '../../../ui/Text';

/** Open to guests, who are asked for an account only once they have typed. */
export function SightingFormScreen({id}: ScreenProps<'SightingForm'>) {
  const t = useSightingTexts();
  const go = useGo();
  const user = useUser();
  const requireUser = useRequireUser();
  const {slug, clock} = useVillage();
  const seenAt = new Date(useNow()).toISOString();

  const form = useApiForm({
    schema: sightingSchema,
    defaultValues: {place: '', seenAt, note: '', photoUrl: null},
    draft: `sighting/${id}`,
    submit: (body, requestId) =>
      callApi('POST /villages/:slug/lostfound/:id/sightings', {
        params: {slug, id},
        body: {...body, requestId},
      }),
    onDone() {
      showToast(t('sent'), {tone: 'success'});
      go.back();
    },
  });
  const {control} = form;
  const send = async () => requireUser(form.send);

  return (
    <FormScreen
      form={{...form, send}}
      title={t('sawIt')}
      submitLabel={t('send')}>
      <Text>{t('onlyOwner')}</Text>
      <TextField
        control={control}
        name="place"
        label={t('place')}
        placeholder={t('placeExample')}
      />
      <InstantField
        control={control}
        name="seenAt"
        label={t('when')}
        clock={clock}
      />
      <TextField
        control={control}
        name="note"
        optional
        multiline
        label={t('note')}
        placeholder={t('noteExample')}
      />
      {user ? (
        <PictureField
          control={control}
          name="photoUrl"
          optional
          label={t('photo')}
        />
      ) : (
        <WriteButton
          compact
          variant="outline"
          icon="camera-outline"
          label={t('addPhoto')}
          onPress={() => requireUser(() => {})}
        />
      )}
    </FormScreen>
  );
}
