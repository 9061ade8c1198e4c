import {LOST_CAT} from '../../demo/data/lostFound';
import type {Stage} from '../../demo/Stage';

const SPREADSHEET = `Enseigne;Activité;Adresse;Téléphone
Fournil des Saules;Boulangerie;4 rue du Four;02 61 91 00 11
Garage du Gué;Garage;ZA du Gué;à venir
Boulangerie du Moulin;Boulangerie;3 place de l’Église;
`;

/** The demo's records that the cases open, and the few that it lacks. */
export async function findRecords(stage: Stage) {
  const townHall = stage.townHall();
  const camille = stage.as('camille');
  const first = async route => (await townHall.call(route)).items[0].id;
  const polls = (await townHall.call('GET /villages/:slug/polls')).items;
  const pollId = (isOpen: boolean) =>
    polls.find(poll => Date.parse(poll.closesAt) > Date.now() === isOpen).id;

  const upload = new FormData();
  upload.set('file', new Blob([SPREADSHEET]), 'commerces.csv');
  const draft = await townHall.call('POST /villages/:slug/imports', upload);
  const bakery = stage.idOf('Boulangerie du Moulin');
  const invitation = await townHall.call('POST /villages/:slug/invitations', {
    entryId: bakery,
  });
  const conversation = await camille.call('POST /me/conversations', {
    itemType: 'classified',
    itemId: stage.idOf('Bois de chauffage'),
    body: 'Bonjour, pouvez-vous livrer deux stères samedi matin ?',
  });
  const stranger = {userId: stage.sessionOf('stranger').user.id};
  await camille.call('PUT /me/blocks/:userId', undefined, stranger);

  return {
    bakery,
    club: stage.idOf('Judo club de Valmoulin'),
    lostCat: stage.idOf(LOST_CAT),
    keys: stage.idOf('Trois clés'),
    ad: stage.idOf('Fauteuil en velours vert'),
    event: await first('GET /villages/:slug/events'),
    announcement: await first('GET /villages/:slug/announcements'),
    deal: await first('GET /villages/:slug/deals'),
    openPoll: pollId(true),
    closedPoll: pollId(false),
    draft: draft.id,
    invitation: invitation.token,
    conversation: conversation.id,
  };
}

export type Records = Awaited<ReturnType<typeof findRecords>>;
