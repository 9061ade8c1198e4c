import {EVENT_CATEGORIES} from '@village/contract/events/event';
import {labelOfId} from '@village/contract/text/labels';

import {FormScreen} from '../../common/forms/FormScreen';
import {PictureField} from '../../common/forms/PictureField';
import {useVillage} from '../../common/useVillage';
import {useAgendaTexts} from '../../locales/agenda';
import {usePublicationTexts} from '../../locales/publications';
import {useLanguage} from '../../locales/useLanguage';
import {ChoiceField} from '../../ui/fields/ChoiceField';
import {InstantField} from '../../ui/fields/InstantField';
import {TextField} from '../../ui/fields/TextField';
import {AuthorField} from '../Publications/AuthorField';
import {PushField} from '../Publications/PushField';
import {useEventForm, type EventFormProps} from './useEventForm';

export function EventForm(props: EventFormProps) {
  const t = useAgendaTexts();
  const common = usePublicationTexts();
  const language = useLanguage();
  const {clock} = useVillage();
  const {event, model, entryId} = props;
  const form = useEventForm(props);
  const {control} = form;
  const categories = [
    ...new Set([
      ...Object.keys(EVENT_CATEGORIES),
      (event ?? model)?.category ?? 'other',
    ]),
  ];

  return (
    <FormScreen
      form={form}
      title={t(event ? 'editTitle' : 'add')}
      submitLabel={event ? undefined : common('publish')}>
      {!event && !entryId && <AuthorField control={control} name="entryId" />}
      <TextField
        control={control}
        name="title"
        label={common('title')}
        maxLength={80}
      />
      <InstantField
        control={control}
        name="startAt"
        clock={clock}
        label={t('startAt')}
      />
      <InstantField
        control={control}
        name="endAt"
        clock={clock}
        label={t('endAt')}
        hint={model?.endAt ? t('sameLength') : undefined}
        optional
      />
      <TextField control={control} name="place" label={t('place')} optional />
      <TextField
        control={control}
        name="description"
        label={t('description')}
        multiline
        maxLength={2000}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('category')}
        options={categories.map(value => ({
          value,
          label: labelOfId(EVENT_CATEGORIES, value, language),
        }))}
      />
      <PictureField
        control={control}
        name="imageUrl"
        label={t('image')}
        optional
      />
      {!event?.pushSent && (
        <PushField control={control} name="push" audience="toEvents" />
      )}
    </FormScreen>
  );
}
