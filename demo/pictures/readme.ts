import {instantAt, today} from '@village/contract/time/clock';
import {HOUR_MS} from '@village/contract/time/days';

import {FOUND_CAT, LOST_CAT} from '../data/lostFound';
import type {Scene} from './Camera';

/** The bakery is closed then, so a search for bread looks to the neighbours. */
const SIESTA_HOUR = 14;

export const screens: Scene = async camera => {
  const {stage} = camera.demo;
  const {clock} = await stage.townHall().call('GET /villages/:slug');
  const day = today(clock, Date.now() + (24 - SIESTA_HOUR) * HOUR_MS);
  await camera.page.clock.setSystemTime(
    instantAt(clock, day, SIESTA_HOUR * 60),
  );
  await camera.takeAt('', 'Marché déplacé samedi');
  await camera.takeAt('/directory?q=pain', 'Au Bon Levain');
  await camera.takeAt(
    `/directory/${stage.idOf('Boulangerie du Moulin')}`,
    'Appeler',
  );

  await camera.page.clock.setSystemTime(Date.now());
  await camera.signIn('camille');
  await camera.takeAt(`/lostfound/${stage.idOf(LOST_CAT)}`, FOUND_CAT);
  await camera.takeAt('/network', 'Les Trois-Puits');
};
