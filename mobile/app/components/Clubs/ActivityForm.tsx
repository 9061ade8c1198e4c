import type {Activity} from '@village/contract/directory/entry';
import {activitySchema} from '@village/contract/directory/schemas';
import {minutesToTime, timeToMinutes} from '@village/contract/time/days';

import {DeleteButton} from '../../common/DeleteButton';
import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useClubTexts} from '../../locales/clubs';
import {useGo} from '../../navigation/useGo';
import {NumberField} from '../../ui/fields/NumberField';
import {SelectField} from '../../ui/fields/SelectField';
import {SwitchField} from '../../ui/fields/SwitchField';
import {TextField} from '../../ui/fields/TextField';
import {TimeField} from '../../ui/fields/TimeField';
import {useWeekdayNames} from '../Directory/useWeekdayNames';
import {useListItem, type ItemFormProps} from './useListItem';

const BLANK: Activity = {
  name: '',
  weekday: null,
  startTime: null,
  endTime: null,
  place: '',
  minAge: null,
  maxAge: null,
  price: '',
  trialOffered: false,
  pausedInSchoolHolidays: false,
};

const toMinutes = (time: string | null) =>
  time === null ? null : timeToMinutes(time);
const toTime = (minutes: number | null) =>
  minutes === null ? null : minutesToTime(minutes);

export function ActivityForm(props: ItemFormProps) {
  const t = useClubTexts();
  const go = useGo();
  const weekdays = useWeekdayNames().map((label, value) => ({label, value}));
  const {original, save, deletion} = useListItem('activities', props);
  const activity = original ?? BLANK;
  const form = useApiForm({
    schema: activitySchema,
    defaultValues: {
      ...activity,
      startTime: toMinutes(activity.startTime),
      endTime: toMinutes(activity.endTime),
    },
    toInput: values => ({
      ...values,
      startTime: toTime(values.startTime),
      endTime: toTime(values.endTime),
    }),
    submit: save,
    onDone: go.back,
  });
  const {control} = form;

  return (
    <FormScreen
      form={form}
      title={t(original ? 'editActivity' : 'addActivity')}
      after={
        original && (
          <DeleteButton question={t('deleteActivity')} {...deletion} />
        )
      }>
      <TextField
        control={control}
        name="name"
        label={t('activityName')}
        placeholder={t('activityExample')}
      />
      <SelectField
        control={control}
        name="weekday"
        label={t('weekday')}
        options={weekdays}
        noneLabel={t('varies')}
      />
      <TimeField
        control={control}
        name="startTime"
        label={t('startTime')}
        optional
      />
      <TimeField
        control={control}
        name="endTime"
        label={t('endTime')}
        optional
      />
      <NumberField
        control={control}
        name="minAge"
        label={t('minAge')}
        unit={t('years')}
        optional
      />
      <NumberField
        control={control}
        name="maxAge"
        label={t('maxAge')}
        unit={t('years')}
        optional
      />
      <TextField control={control} name="place" label={t('place')} optional />
      <TextField
        control={control}
        name="price"
        label={t('price')}
        placeholder={t('priceExample')}
        optional
      />
      <SwitchField
        control={control}
        name="trialOffered"
        label={t('trialOffered')}
      />
      <SwitchField
        control={control}
        name="pausedInSchoolHolidays"
        label={t('paused')}
      />
    </FormScreen>
  );
}
