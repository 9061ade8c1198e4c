import Joi from 'joi';

import {POST_RULES} from '../posts/post';
import {cursor, id, instant, text} from '../validation/fields';
import {
  MAX_MESSAGE_LENGTH,
  type FirstMessageInput,
  type InboxQuery,
  type MessageInput,
} from './conversation';

const messageFields = {
  body: text(1, MAX_MESSAGE_LENGTH).required(),
  requestId: id,
};

export const messageSchema = Joi.object<MessageInput>(messageFields);

export const firstMessageSchema = Joi.object<FirstMessageInput>({
  ...messageFields,
  itemType: Joi.string()
    .valid(...Object.keys(POST_RULES))
    .required(),
  itemId: id.required(),
});

export const inboxQuerySchema = Joi.object<InboxQuery>({cursor, itemId: id});

export const readSchema = Joi.object({upTo: instant.required()});
