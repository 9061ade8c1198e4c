import type {Actor} from '../Actor';
import type {Stage} from '../Stage';
import {ADS} from '../data/classifieds';
import {REPORTS} from '../data/lostFound';

const photosOf = async (author: Actor, drawing?: string) =>
  drawing ? [await author.upload(drawing)] : [];

export async function addReports(stage: Stage) {
  for (const {by, village, drawing, keptAt, sightings, ...fields} of REPORTS) {
    const author = stage.as(by, village);
    const report = await author.call('POST /villages/:slug/lostfound', {
      ...fields,
      photos: await photosOf(author, drawing),
      ...(keptAt && {dropOff: stage.idOf(keptAt)}),
    });
    stage.remember(report.title, report);
    for (const {by: witness, ...sighting} of sightings ?? []) {
      await stage
        .as(witness, village)
        .call('POST /villages/:slug/lostfound/:id/sightings', sighting, {
          id: report.id,
        });
    }
  }
}

export async function addAds(stage: Stage) {
  for (const {by, drawing, ...fields} of ADS) {
    const author = stage.as(by);
    const photos = await photosOf(author, drawing);
    const ad = await author.call('POST /villages/:slug/classifieds', {
      ...fields,
      photos,
    });
    stage.remember(ad.title, ad);
  }
}
