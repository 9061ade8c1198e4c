import {TestApi} from '../../../e2e/support/api';
import {dayIn} from '../../../e2e/support/days';
import {addEvent} from '../../../e2e/support/events';
import {addPoll} from '../../../e2e/support/polls';
import {addAd, addReport} from '../../../e2e/support/posts';
import {aLostCat, anAd} from '../../../server/test/posts';

/** The app's home village, with one record of each kind. */
export async function fillVillage(server) {
  const api = new TestApi(server);
  const village = await api.addVillage({slug: 'valmoulin'});
  const resident = await api.signUp('Marie');
  const publish = (what, body) =>
    api.call(`POST /villages/:slug/${what}`, {
      as: village.operator,
      params: {slug: village.slug},
      body,
    });

  const bakery = await api.addEntry(village, {
    phone: '02 61 91 00 01',
    website: 'https://boulangerie.example.org',
    hours: 'Mo-Sa 07:00-19:00',
    lat: 47.73,
    lng: 0.57,
  });
  const ad = await addAd(api, village, resident, anAd());
  return {
    api,
    operator: village.operator,
    resident,
    bakery,
    ad,
    club: await api.addEntry(village, {
      kind: 'association',
      name: 'Chorale du Val',
      category: 'Musique',
    }),
    report: await addReport(api, village, resident, aLostCat()),
    event: await addEvent(api, village),
    poll: await addPoll(api, village),
    announcement: await publish('announcements', {
      title: 'Marché déplacé',
      body: 'Il aura lieu samedi.',
    }),
    deal: await publish('deals', {
      entryId: bakery.id,
      title: 'Croissant offert',
      validFrom: dayIn(-1),
      validTo: dayIn(1),
    }),
    conversation: await api.call('POST /me/conversations', {
      as: village.operator,
      body: {
        itemType: 'classified',
        itemId: ad.id,
        body: 'Toujours à vendre ?',
      },
    }),
  };
}

/** A link to a screen, for a record of that village where its path takes one. */
export function sampleLink({path}, village) {
  const {bakery, club, event, announcement, ad, deal, report, poll} = village;
  const record = {
    directory: bakery,
    events: event,
    announcements: announcement,
    classifieds: ad,
    write: ad,
    deals: deal,
    lostfound: report,
    polls: poll,
    messages: village.conversation,
  }[path.split('/')[0]];
  const values = {
    id: record?.id ?? 'unknown',
    entryId: club.id,
    page: 'terms',
    type: 'classified',
  };
  const filled = path.replace(/:(\w+)/g, (_, name) => values[name]);
  return new URL(filled, 'https://village.example.org/valmoulin/').href;
}
