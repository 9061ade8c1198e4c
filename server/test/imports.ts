import {expect} from 'vitest';

import {saveDraft} from '../src/imports/drafts';
import {planImport} from '../src/imports/plan/plan';
import {readTable} from '../src/imports/reading/readTable';
import {readRows} from '../src/imports/rows/readRows';

const COMMUNE = {name: 'Valmoulin', insee: '72068', lat: 47.73, lng: 0.57};

/** Text is saved as Excel saves UTF-8, with a byte-order mark. */
const bytesOf = file =>
  typeof file === 'string' ? Buffer.from(`\ufeff${file}`) : file;

export const tableOf = (file, {name = 'liste', commune = {}} = {}) =>
  readTable(bytesOf(file), name, {...COMMUNE, ...commune});

/** What each row of a file would do to an empty directory. */
export async function stepsOf(file, {name, commune, ...order} = {}) {
  const table = await tableOf(file, {name, commune});
  return planImport(table, await readRows(table, COMMUNE, order), [], order);
}

export async function entriesIn(file, options = {}) {
  return (await stepsOf(file, options))
    .filter(step => step.action === 'create')
    .map(step => step.values);
}

/** A village whose operator imports files, read in this process for speed. */
export async function importingVillage(site) {
  const village = await site.village();
  const {operator, slug} = village;
  const draft = async file =>
    (await saveDraft(site.db, slug, 'liste', await tableOf(file))).id;
  const posted = async (path, body = undefined) => {
    const reply = await operator.post(path, body);
    expect(reply.status, reply.text).toBe(200);
    return reply.body;
  };
  const entries = async () =>
    (await operator.items('managed-entries')).filter(entry => !entry.deletedAt);
  return {
    ...village,
    draft,
    entries,
    named: async name => (await entries()).find(entry => entry.name === name),
    import: async (file, order = {}) =>
      posted(`imports/${await draft(file)}/apply`, order),
    export: async () => Buffer.from((await operator.get('export')).body.csv),
    undo: async () => {
      const {last} = (await operator.get('last-import')).body;
      return posted(`imports/${last.id}/undo`);
    },
  };
}
