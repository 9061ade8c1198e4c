import type {Page} from '@playwright/test';

export const ALWAYS_OPEN = {hours: '24/7'};

/** Closed whenever the tests run. */
export const AWAY = {
  hours: 'Mo-Su 07:00-19:00',
  closure: {from: dayFromNow(-2), until: dayFromNow(12)},
};

export function dayFromNow(days: number): string {
  return new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
}

/** An entry's card, whose accessible name starts with the entry's. */
export function card(page: Page, name: string) {
  return page.getByRole('button', {name: new RegExp(`^${name}`)});
}

export function search(page: Page, text: string): Promise<void> {
  return page.getByRole('searchbox').fill(text);
}
