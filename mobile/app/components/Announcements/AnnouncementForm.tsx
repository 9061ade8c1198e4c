import type {
  Announcement,
  AnnouncementInput,
} from '@village/contract/announcements/announcement';
import {announcementSchema} from '@village/contract/announcements/schemas';

import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useSlug} from '../../common/useSlug';
import {useAnnouncementTexts} from '../../locales/announcements';
import {usePublicationTexts} from '../../locales/publications';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {TextField} from '../../ui/fields/TextField';
import {AuthorField} from '../Publications/AuthorField';
import {PushField} from '../Publications/PushField';
import {tellPublished} from '../Publications/tellPublished';
import {useDefaultAuthor} from '../Publications/useDefaultAuthor';

interface Props {
  announcement?: Announcement;
  entryId?: string;
}

export function AnnouncementForm({announcement, entryId}: Props) {
  const t = useAnnouncementTexts();
  const common = usePublicationTexts();
  const go = useGo();
  const slug = useSlug();
  const author = useDefaultAuthor(entryId);
  const start: AnnouncementInput = {
    entryId: author,
    title: '',
    body: '',
    ...announcement,
    push: false,
  };
  const form = useApiForm({
    schema: announcementSchema,
    ...(announcement
      ? {values: start}
      : {defaultValues: start, draft: `announcement ${author}`}),
    async submit(body, requestId) {
      const saved = await (announcement
        ? callApi('PATCH /villages/:slug/announcements/:id', {
            params: {slug, id: announcement.id},
            body,
          })
        : callApi('POST /villages/:slug/announcements', {
            params: {slug},
            body: {...body, requestId},
          }));
      tellPublished(saved, body.push);
    },
    onDone: go.back,
  });
  const {control} = form;

  return (
    <FormScreen
      form={form}
      title={t(announcement ? 'editTitle' : 'add')}
      submitLabel={announcement ? undefined : common('publish')}>
      {!announcement && !entryId && (
        <AuthorField control={control} name="entryId" />
      )}
      <TextField
        control={control}
        name="title"
        label={common('title')}
        maxLength={80}
      />
      <TextField
        control={control}
        name="body"
        label={t('body')}
        multiline
        maxLength={2000}
      />
      {!announcement?.pushSent && (
        <PushField
          control={control}
          name="push"
          audience={form.watch('entryId') ? 'toFollowers' : 'toEveryone'}
        />
      )}
    </FormScreen>
  );
}
