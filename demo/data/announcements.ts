import type {AnnouncementInput} from '@village/contract/announcements/announcement';

import type {Slug} from './villages';

interface DemoAnnouncement extends AnnouncementInput {
  village?: Slug;
  /** Who announces, if not the town hall. */
  entry?: string;
}

/** In the order published: lists show the last one first. */
export const ANNOUNCEMENTS: DemoAnnouncement[] = [
  {
    village: 'pont-des-saules',
    title: 'Circulation alternée sur le pont',
    body: 'Le parapet est en réparation pour trois semaines. Les piétons passent côté amont.',
  },
  {
    title: 'Les sacs de tri sont arrivés',
    body: 'Retirez vos deux rouleaux à l’accueil de la mairie, aux heures d’ouverture.',
  },
  {
    entry: 'Judo club de Valmoulin',
    title: 'Il reste des places au judo',
    body: 'Le cours du mercredi accueille les enfants de 4 à 6 ans. Les deux premières séances sont gratuites.',
  },
  {
    title: 'Marché déplacé samedi',
    body: 'Pendant l’élagage des tilleuls, le marché s’installe sur le parking de la salle des fêtes, aux heures habituelles.',
    push: true,
  },
];
