import type {TestApi, TestVillage} from './api';
import {instantIn} from './days';

export function addEvent(
  api: TestApi,
  {slug, operator}: TestVillage,
  event = {},
) {
  return api.call('POST /villages/:slug/events', {
    as: operator,
    params: {slug},
    body: {
      title: 'Loto de l’école',
      description: 'De nombreux lots à gagner.',
      startAt: instantIn(3),
      place: 'Salle des fêtes',
      ...event,
    },
  });
}
