import Joi from 'joi';

import * as field from '../validation/fields';
import {MAX_OPTIONS, MIN_OPTIONS, type PollInput} from './poll';

const option = Joi.object({label: field.text(1, 80).required()});

export const pollSchema = Joi.object<PollInput>({
  question: field.text(3, 200).required(),
  options: field.list(option, MAX_OPTIONS).min(MIN_OPTIONS).required(),
  opensAt: field.instant.required(),
  closesAt: field.instant.required(),
}).custom((poll: PollInput, helpers) => {
  const labels = poll.options.map(({label}) => label.toLowerCase());
  const repeated = labels.findIndex(
    (label, index) => labels.indexOf(label) < index,
  );
  if (repeated >= 0) {
    const text = {
      fr: 'Cette réponse est déjà proposée.',
      en: 'This option is already offered.',
    };
    return field.refuseField(helpers, text, `options.${repeated}.label`);
  }
  if (poll.closesAt <= poll.opensAt) {
    const text = {
      fr: 'La clôture doit suivre l’ouverture.',
      en: 'It must close after it opens.',
    };
    return field.refuseField(helpers, text, 'closesAt');
  }
  return poll;
});

export const voteSchema = Joi.object({optionId: field.id.required()});
