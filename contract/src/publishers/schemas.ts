import Joi from 'joi';

import * as field from '../validation/fields';
import type {PublisherRequestInput, RequestQuery, TeamQuery} from './publisher';

export const requestSchema = Joi.object<PublisherRequestInput>({
  entryId: field.id.required(),
  message: field.optionalText(1000).default(''),
});

export const requestQuerySchema = Joi.object<RequestQuery>({
  status: Joi.string().valid('pending', 'approved', 'rejected'),
  cursor: field.cursor,
});

export const decisionSchema = Joi.object({
  status: Joi.string().valid('approved', 'rejected').required(),
});

export const teamQuerySchema = Joi.object<TeamQuery>({entryId: field.id});

export const invitationTokenSchema = Joi.object({
  token: Joi.string().max(100).required(),
});
