import Joi from 'joi';

import * as field from '../validation/fields';
import {newVillageSchema} from '../villages/schemas';
import {
  MIN_PASSWORD_LENGTH,
  type Credentials,
  type Setup,
  type SignUp,
} from './user';

const email = field.email.required();
const password = Joi.string().max(200).required();
const newPassword = password.min(MIN_PASSWORD_LENGTH);
const displayName = field.text(1, 60).required();
const token = Joi.string().max(300).required();

export const credentialsSchema = Joi.object<Credentials, true>({
  email,
  password,
});

export const signUpSchema = Joi.object<SignUp, true>({
  email,
  password: newPassword,
  displayName,
});

export const setupSchema = Joi.object<Setup, true>({
  token,
  village: newVillageSchema.required(),
  operator: signUpSchema.required(),
});

export const refreshSchema = Joi.object<{refreshToken: string}>({
  refreshToken: token,
});

export const forgottenPasswordSchema = Joi.object<{email: string}>({email});

export const resetPasswordSchema = Joi.object<{
  token: string;
  password: string;
}>({token, password: newPassword});

export const profileSchema = Joi.object<{displayName: string}>({displayName});

export const newPasswordSchema = Joi.object<{
  password: string;
  newPassword: string;
}>({password, newPassword});

export const deleteAccountSchema = Joi.object<{password: string}>({password});

export const favouritesSchema = Joi.object<{entryIds: string[]}>({
  entryIds: field.list(field.id, 1000).required(),
});
