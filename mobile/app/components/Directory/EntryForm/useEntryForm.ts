import type {Entry, EntryKind} from '@village/contract/directory/entry';
import {useMemo} from 'react';

import {useApiForm, type ApiForm} from '../../../common/forms/useApiForm';
import {useSlug} from '../../../common/useSlug';
import {useEntryFormTexts} from '../../../locales/entryForm';
import {useGo} from '../../../navigation/useGo';
import {callApi} from '../../../services/api/callApi';
import {showToast} from '../../../ui/showToast';
import {
  bodyOf,
  editedOf,
  entryFormSchema,
  inputOf,
  valuesOf,
  type CheckedEntry,
  type EntryValues,
} from './entryValues';

export function useEntryForm(entry: Entry | undefined, kind: EntryKind) {
  const t = useEntryFormTexts();
  const slug = useSlug();
  const go = useGo();
  const before = useMemo(() => valuesOf(entry ?? {kind}), [entry, kind]);

  function submit(checked: CheckedEntry) {
    return entry
      ? callApi('PATCH /villages/:slug/entries/:id', {
          params: {slug, id: entry.id},
          body: bodyOf(editedOf(checked, form.getValues(), before)),
        })
      : callApi('POST /villages/:slug/entries', {
          params: {slug},
          body: bodyOf(checked),
        });
  }

  const form: ApiForm<EntryValues> = useApiForm({
    schema: entryFormSchema,
    ...(entry ? {values: before} : {defaultValues: before, draft: 'entry'}),
    toInput: inputOf,
    submit,
    onDone() {
      showToast(t('saved'), {tone: 'success'});
      go.back();
    },
  });
  return form;
}
