import {MAX_MESSAGE_LENGTH} from '@village/contract/messages/conversation';
import {messageSchema} from '@village/contract/messages/schemas';

import {useRequireUser} from '../../auth/useRequireUser';
import {useUser} from '../../auth/useUser';
import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useMessageTexts} from '../../locales/messages';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {TextField} from '../../ui/fields/TextField';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';
import {iconOf} from '../Posts/postTypes';
import {usePost} from '../Posts/usePost';
import {Advice} from './Advice';

/** Open to guests, who are asked for an account only once they have typed. */
export function FirstMessageScreen(params: ScreenProps<'FirstMessage'>) {
  const t = useMessageTexts();
  const go = useGo();
  const user = useUser();
  const requireUser = useRequireUser();
  const {id} = params;
  // A link can hold anything.
  const type = params.type === 'classified' ? 'classified' : 'lostfound';
  const post = usePost(type, id).data;

  const form = useApiForm({
    schema: messageSchema,
    defaultValues: {body: ''},
    draft: `firstMessage/${id}`,
    submit: ({body}, requestId) =>
      callApi('POST /me/conversations', {
        body: {itemType: type, itemId: id, body, requestId},
      }),
    onDone: conversation => go.replace('Conversation', {id: conversation.id}),
  });
  const send = async () => requireUser(form.send);

  return (
    <FormScreen
      form={{...form, send}}
      title={t('write')}
      submitLabel={t('send')}
      after={<Advice type={type} />}>
      {post && (
        <ThumbCard
          title={post.title}
          thumb={<Thumb icon={iconOf(post)} url={post.photos[0]} />}
        />
      )}
      <TextField
        control={form.control}
        name="body"
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        label={t('field')}
        hint={user ? t('private') : `${t('accountLater')} ${t('private')}`}
      />
    </FormScreen>
  );
}
