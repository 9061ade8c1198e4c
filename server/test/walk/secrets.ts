import {
  AUTHOR,
  AUTHOR_OR_OPERATOR,
  CORRESPONDENTS,
  MANAGERS,
  NOBODY,
  OPERATOR,
  SIGNED_IN,
} from './roles';

/** Texts planted in the scene, each with the only people who may be sent it. */
export const SECRETS = {
  chip: {text: '250269604123456', seenBy: AUTHOR},
  withdrawnPhone: {text: '0639980077', seenBy: NOBODY},
  formerPhone: {text: '0639980078', seenBy: AUTHOR},
  dealCode: {text: 'CODE-RESERVE', seenBy: SIGNED_IN},
  message: {text: 'Un mot entre nous', seenBy: CORRESPONDENTS},
  sighting: {text: 'Vue derrière chez moi', seenBy: CORRESPONDENTS},
  request: {text: 'Je suis la gérante', seenBy: AUTHOR_OR_OPERATOR},
  correction: {text: 'Le fournil a déménagé', seenBy: [...MANAGERS, 'author']},
  complaint: {
    text: 'Motif confidentiel',
    seenBy: ['operator', 'correspondent'],
  },
  hiddenPost: {text: 'Annonce masquée XQ', seenBy: AUTHOR_OR_OPERATOR},
  hiddenPublication: {text: 'Publication masquée XQ', seenBy: MANAGERS},
  deletedEntry: {text: 'Boutique supprimée XQ', seenBy: OPERATOR},
};

const ACCOUNT_ADDRESS = /user\d+@example\.org/g;

/** The names of the secrets in a reply. */
export const secretsIn = text =>
  Object.keys(SECRETS).filter(name => text.includes(SECRETS[name].text));

/** What a reply holds that its reader may not see. */
export function leaksIn(text, role, ownEmail) {
  return [
    ...secretsIn(text).filter(name => !SECRETS[name].seenBy.includes(role)),
    ...(text.match(ACCOUNT_ADDRESS) ?? []).filter(email => email !== ownEmail),
    ...(text.match(/passwordHash|tokenDigest/g) ?? []),
  ];
}
