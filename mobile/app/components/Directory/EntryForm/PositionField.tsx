import {
  readCoordinates,
  writeCoordinates,
} from '@village/contract/directory/coordinates';
import {distanceKm} from '@village/contract/villages/distance';
import {useState} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';

import {useFormat} from '../../../common/useFormat';
import {useVillage} from '../../../common/useVillage';
import {useEntryFormTexts} from '../../../locales/entryForm';
import {currentPosition} from '../../../services/device/position';
import {Button} from '../../../ui/Button';
import {TextField} from '../../../ui/fields/TextField';
import {Notice} from '../../../ui/Notice';
import type {EntryValues} from './entryValues';

/** Further than this, the two numbers were probably swapped. */
const FAR_KM = 50;

export function PositionField({form}: {form: UseFormReturn<EntryValues>}) {
  const t = useEntryFormTexts();
  const village = useVillage();
  const format = useFormat(village.clock);
  const [status, setStatus] = useState<
    'locating' | 'found' | 'refused' | 'failed'
  >();
  const {control} = form;
  const typed = readCoordinates(useWatch({control, name: 'position'}));
  const km = typed ? distanceKm(village, typed) : 0;

  async function locate() {
    setStatus('locating');
    const outcome = await currentPosition();
    setStatus(outcome.status);
    if (outcome.status === 'found') {
      form.setValue('position', writeCoordinates(outcome.position), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <>
      <TextField
        control={control}
        name="position"
        label={t('position')}
        hint={t('positionHint')}
        optional
      />
      {km > FAR_KM && (
        <Notice message={t('farAway', {distance: format.distance(km)})} />
      )}
      {(status === 'refused' || status === 'failed') && (
        <Notice message={t(status)} />
      )}
      <Button
        compact
        variant="outline"
        icon="crosshairs-gps"
        label={t('locate')}
        loading={status === 'locating'}
        onPress={locate}
      />
    </>
  );
}
