import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

export async function axeFaults(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    // Spares a second page per run, which only frames need.
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${html.replace(/ class=".*?"/g, '')}`),
    );
}
