import {test as base} from '@playwright/test';

import {startDemo} from '../../demo/startDemo';
import {Reader, type Eyes} from './Reader';
import {findRecords} from './records';

const reader = (eyes: Eyes) =>
  [
    async ({browser, demo}, use) =>
      use(await Reader.start(browser, eyes, demo)),
    {scope: 'worker'},
  ] as const;

export const test = base.extend<
  object,
  {demo: object; usual: Reader; largeFrench: Reader; largeEnglish: Reader}
>({
  demo: [
    async ({}, use) => {
      const demo = await startDemo();
      try {
        await use({...demo, records: await findRecords(demo.stage)});
      } finally {
        await demo.server.stop();
      }
    },
    {scope: 'worker', timeout: 120_000},
  ],
  usual: reader({locale: 'fr-FR', width: 390, fontSize: 16}),
  largeFrench: reader({locale: 'fr-FR', width: 320, fontSize: 32}),
  largeEnglish: reader({locale: 'en-GB', width: 320, fontSize: 32}),
});
