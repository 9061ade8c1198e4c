import type {Stage} from '../Stage';
import {PEOPLE, PERSON_IDS} from '../data/people';

export async function addAccounts(stage: Stage, password: string) {
  await Promise.all(
    PERSON_IDS.map(async id => {
      const body = {...PEOPLE[id], password};
      stage.enter(id, await stage.api.call('POST /auth/sign-up', {body}));
    }),
  );
}
