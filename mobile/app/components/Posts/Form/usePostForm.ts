import type {ClassifiedInput} from '@village/contract/classifieds/classified';
import type {LostFoundInput} from '@village/contract/lostfound/report';
import {
  collectionOf,
  type Post,
  type PostType,
} from '@village/contract/posts/post';
import type {Schema} from 'joi';

import {useApiForm} from '../../../common/forms/useApiForm';
import {useSlug} from '../../../common/useSlug';
import {usePostTexts} from '../../../locales/posts';
import {useGo} from '../../../navigation/useGo';
import {askPermissionOnce} from '../../../notifications/permission';
import {callApi} from '../../../services/api/callApi';
import {showToast} from '../../../ui/showToast';
import {POST_SCREENS} from '../postTypes';
import type {PostValues} from './postValues';

interface Options<Values> {
  type: PostType;
  /** Absent for a new one. */
  post: Post | undefined;
  schema: Schema<LostFoundInput | ClassifiedInput>;
  values: Values;
  toInput?(values: Values): unknown;
}

/** Gives the props of the form's `FormScreen`. Saving ends on the post's page. */
export function usePostForm<Values extends PostValues>(
  {type, post, values, ...rules}: Options<Values>,
  newTitle: string,
) {
  const t = usePostTexts();
  const go = useGo();
  const slug = useSlug();
  const path = collectionOf(type);

  const form = useApiForm({
    ...rules,
    ...(post ? {values} : {defaultValues: values, draft: type}),
    submit: (body, requestId): Promise<Post> =>
      post
        ? callApi(`PATCH ${path}/:id`, {params: {slug, id: post.id}, body})
        : callApi(`POST ${path}`, {params: {slug}, body: {...body, requestId}}),
    onDone({id}) {
      if (post) {
        return go.back();
      }
      showToast(t('published'), {tone: 'success'});
      go.replace(POST_SCREENS[type].detail, {id});
      askPermissionOnce();
    },
  });
  return post
    ? {form, title: t('editTitle')}
    : {form, title: newTitle, submitLabel: t('publish')};
}
