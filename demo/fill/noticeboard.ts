import type {Stage} from '../Stage';
import {ADS} from '../data/classifieds';
import {REPORTS} from '../data/lostFound';

export async function addReports(stage: Stage) {
  for (const {by, village, keptAt, sightings = [], ...fields} of REPORTS) {
    const report = await stage
      .as(by, village)
      .call('POST /villages/:slug/lostfound', {
        ...fields,
        ...(keptAt && {dropOff: stage.idOf(keptAt)}),
      });
    stage.remember(report.title, report);
    for (const {by: witness, ...sighting} of sightings) {
      await stage
        .as(witness, village)
        .call('POST /villages/:slug/lostfound/:id/sightings', sighting, {
          id: report.id,
        });
    }
  }
}

export async function addAds(stage: Stage) {
  for (const {by, ...fields} of ADS) {
    const ad = await stage
      .as(by)
      .call('POST /villages/:slug/classifieds', fields);
    stage.remember(ad.title, ad);
  }
}
