import type {Stage} from '../Stage';
import {NUMBERS} from '../data/numbers';
import {SLUGS} from '../data/villages';

const PERMANENT = {note: null, validFrom: null, validTo: null};

export async function addNumbers(stage: Stage) {
  for (const number of NUMBERS) {
    await stage
      .townHall()
      .call('POST /villages/:slug/numbers', {...PERMANENT, ...number});
  }
  for (const slug of SLUGS) {
    await stage.townHall(slug).call('POST /villages/:slug/national-numbers');
  }
}
