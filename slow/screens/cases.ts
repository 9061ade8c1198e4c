import type {PersonId} from '../../demo/data/people';
import {HOME, type Slug} from '../../demo/data/villages';

export interface Case {
  /**
   * A registered path. `{name}` stands for one of the records, and `{=text}`
   * for that text.
   */
  link: string;
  /** A village's slug stands for its operator. Otherwise a guest. */
  as?: PersonId | Slug;
  /** A button or a tab to press first, by its French and English names. */
  press?: string;
  opensSheet?: boolean;
}

const view = (link: string, press?: string): Case => ({link, press});
const sheet = (link: string, press: string) => ({
  link,
  press,
  opensSheet: true,
});
const seenBy = (as: Case['as'], cases: (string | Case)[]) =>
  cases.map(one => ({...(typeof one === 'string' ? view(one) : one), as}));

const MORE = 'Plus d’actions|More actions';

export const CASES: Case[] = [
  ...seenBy(undefined, [
    '/',
    '/villages',
    '/setup?token=none',
    '/reset-password?token=none',
    '',
    'agenda',
    'noticeboard',
    'noticeboard?section=classifieds',
    sheet('noticeboard', 'Déclarer|New report'),
    'directory',
    'directory?kind=association',
    'directory?q=pain',
    sheet('directory?kind=association', 'Âge|Age'),
    'directory/{bakery}',
    view('directory/{bakery}', 'Offres|Deals'),
    'directory/{club}',
    'lostfound/{keys}',
    'lostfound/{lostCat}/sighting',
    'classifieds/{ad}',
    'events/{event}',
    'announcements',
    'announcements/{announcement}',
    'deals',
    'deals/{deal}',
    'numbers',
    'polls',
    'polls/{closedPoll}',
    'network',
    'about',
    'legal/{=privacy}',
    'more',
    'topics',
    'account',
    'account/sign-in',
    'account/sign-up',
    'account/forgotten-password',
    'invitation?token={invitation}',
  ]),
  ...seenBy('camille', [
    'lostfound/{lostCat}',
    sheet('lostfound/{lostCat}', MORE),
    'report-form',
    'report-form?id={lostCat}',
    'ad-form',
    view('ad-form', 'Publier|Publish|Post'),
    sheet('ad-form', 'Catégorie|Category'),
    'my-posts',
    'polls/{openPoll}',
    sheet('polls/{openPoll}', 'Un verger|Un verger'),
    'directory/{bakery}/correct',
    'write/{=lostfound}/{keys}',
    'messages',
    'messages/{conversation}',
    'notifications',
    'blocks',
    'account',
    'account/name',
    'account/password',
    'account/delete',
    'account/publisher-access',
  ]),
  ...seenBy('baker', [
    'publisher',
    sheet('publisher', 'Congés|Away'),
    'publisher/{bakery}/team',
    'entry-form?id={bakery}',
    sheet('entry-form?id={bakery}', 'Mardi|Tuesday'),
    'managed-deals?entryId={bakery}',
    'deal-form?entryId={bakery}',
    'managed-events?entryId={bakery}',
    'event-form?entryId={bakery}',
  ]),
  ...seenBy('president', [
    'managed-announcements?entryId={club}',
    'announcement-form?entryId={club}',
    'publisher/{club}/club',
    'publisher/{club}/membership',
    'publisher/{club}/activity?index=0',
    'publisher/{club}/volunteers',
  ]),
  ...seenBy(HOME, [
    'more',
    'console',
    'console/entries',
    'console/entries-to-check',
    'console/corrections',
    'console/import',
    'console/import/{draft}',
    view('console/import/{draft}', 'Colonnes|Columns'),
    'console/publisher-requests',
    'console/reports',
    sheet('console/reports', 'Masquer|Hide'),
    'console/bars',
    'console/push',
    'console/numbers',
    'console/number',
    'console/poll',
    'console/village',
    'console/neighbours',
    'console/outside-village',
    'console/app-sheet',
    'console/operators',
    'console/legal',
    'console/legal/{=privacy}',
  ]),
];
