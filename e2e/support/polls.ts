import type {TestApi, TestVillage} from './api';
import {instantIn} from './days';

export function addPoll(api: TestApi, {slug, operator}: TestVillage) {
  return api.call('POST /villages/:slug/polls', {
    as: operator,
    params: {slug},
    body: {
      question: 'Quel jour pour le marché ?',
      options: [{label: 'Mercredi'}, {label: 'Samedi'}],
      opensAt: instantIn(-7),
      closesAt: instantIn(7),
    },
  });
}
