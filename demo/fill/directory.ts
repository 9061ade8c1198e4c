import type {EntryInput} from '@village/contract/directory/entry';
import type {Position} from '@village/contract/villages/distance';

import type {Stage} from '../Stage';
import {DIRECTORIES} from '../data/directories';
import {CORRECTIONS, PUBLISHER_REQUESTS} from '../data/requests';
import {SLUGS, VILLAGES, type Slug} from '../data/villages';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const PIN_SPACING_DEGREES = 0.0006;

/** Spreads pins like the seeds of a sunflower, so that none hides another. */
function pinAround({lat, lng}: Position, rank: number): Position {
  const radius = PIN_SPACING_DEGREES * Math.sqrt(rank + 1);
  const angle = rank * GOLDEN_ANGLE;
  const round = (degrees: number) => Number(degrees.toFixed(5));
  return {
    lat: round(lat + radius * Math.sin(angle)),
    lng: round(lng + radius * Math.cos(angle)),
  };
}

async function addEntry(stage: Stage, slug: Slug, input: EntryInput) {
  const townHall = stage.townHall(slug);
  const entry = await townHall.call('POST /villages/:slug/entries', input);
  stage.remember(entry.name, entry);
}

export async function addEntries(stage: Stage) {
  for (const slug of SLUGS) {
    await Promise.all(
      DIRECTORIES[slug].map((entry, rank) =>
        addEntry(stage, slug, {
          ...(entry.address && pinAround(VILLAGES[slug].place, rank)),
          ...entry,
        }),
      ),
    );
  }
}

export async function addRequests(stage: Stage) {
  for (const {by, entry, message, approved} of PUBLISHER_REQUESTS) {
    const {id} = await stage
      .as(by)
      .call('POST /villages/:slug/publisher-requests', {
        entryId: stage.idOf(entry),
        message,
      });
    if (approved) {
      await stage
        .townHall()
        .call(
          'PATCH /villages/:slug/publisher-requests/:id',
          {status: 'approved'},
          {id},
        );
    }
  }
  for (const {by, entry, ...correction} of CORRECTIONS) {
    await stage
      .as(by)
      .call('POST /villages/:slug/entries/:id/corrections', correction, {
        id: stage.idOf(entry),
      });
  }
}
