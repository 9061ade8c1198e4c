import type {Language, Localised} from '@village/contract/language';
import {describeReason} from '@village/contract/moderation/reasons';
import type {Target} from '@village/contract/notifications/target';

import {operatorIdsOf} from '../accounts/roles';
import type {Trx} from '../db/tables';
import {notifyUsers} from '../notifications/notify';
import type {Subject} from './subject';

const NEWS = {
  suspended: {
    fr: 'Contenu masqué en attendant l’avis de la mairie',
    en: 'Content hidden until the town hall decides',
  },
  hidden: {
    fr: 'Contenu masqué par la mairie',
    en: 'Content hidden by the town hall',
  },
  restored: {
    fr: 'Contenu rétabli par la mairie',
    en: 'Content restored by the town hall',
  },
} satisfies Record<string, Localised>;

const BECAUSE = {fr: 'Motif\u00a0:', en: 'Reason:'};
const A_MESSAGE = {fr: 'Message privé', en: 'Private message'};

function describe({item}: Subject, reason: string | null): Localised {
  const write = (language: Language) => {
    const name = item.title || A_MESSAGE[language];
    return reason
      ? `${name} · ${BECAUSE[language]} ${describeReason(reason, language)}`
      : name;
  };
  return {fr: write('fr'), en: write('en')};
}

export async function tellOwner(
  trx: Trx,
  subject: Subject,
  news: keyof typeof NEWS,
  reason: string | null = null,
): Promise<void> {
  const {item, key} = subject;
  await notifyUsers(trx, item.ownerId ? [item.ownerId] : [], {
    village: item.village,
    target: item.target ?? (`${key.itemType}:${key.itemId}` as Target),
    title: NEWS[news],
    body: describe(subject, reason),
  });
}

export async function tellOperators(
  trx: Trx,
  subject: Subject,
  isNowHidden: boolean,
): Promise<void> {
  const {village} = subject.item;
  await notifyUsers(trx, await operatorIdsOf(trx, village), {
    village,
    target: 'queue:reports',
    replaces: true,
    title: isNowHidden
      ? {fr: 'Contenu masqué, à examiner', en: 'Content hidden, to review'}
      : {fr: 'Contenu signalé', en: 'Content reported'},
    body: describe(subject, null),
  });
}
