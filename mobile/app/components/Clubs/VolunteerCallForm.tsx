import {volunteerCallSchema} from '@village/contract/directory/schemas';
import {today} from '@village/contract/time/clock';
import {shiftDay} from '@village/contract/time/days';

import {DeleteButton} from '../../common/DeleteButton';
import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useVillage} from '../../common/useVillage';
import {useClubTexts} from '../../locales/clubs';
import {useGo} from '../../navigation/useGo';
import {DayField} from '../../ui/fields/DayField';
import {TextField} from '../../ui/fields/TextField';
import {useListItem, type ItemFormProps} from './useListItem';

const USUAL_DAYS = 30;

export function VolunteerCallForm(props: ItemFormProps) {
  const t = useClubTexts();
  const go = useGo();
  const day = today(useVillage().clock);
  const {original, save, deletion} = useListItem('volunteerCalls', props);
  const form = useApiForm({
    schema: volunteerCallSchema,
    defaultValues: original ?? {text: '', until: shiftDay(day, USUAL_DAYS)},
    submit: save,
    onDone: go.back,
  });

  return (
    <FormScreen
      form={form}
      title={t('volunteers')}
      after={
        original && <DeleteButton question={t('deleteCall')} {...deletion} />
      }>
      <TextField
        control={form.control}
        name="text"
        label={t('callText')}
        multiline
        maxLength={500}
      />
      <DayField
        control={form.control}
        name="until"
        label={t('callUntil')}
        min={day}
      />
    </FormScreen>
  );
}
