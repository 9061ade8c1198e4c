import {expect} from '@playwright/test';

import {test} from './fixtures';

test('the five tabs stay readable at 200% on a small phone', async ({
  largeFrench,
  largeEnglish,
}) => {
  for (const reader of [largeFrench, largeEnglish]) {
    await reader.open({link: ''});
    const tabs = reader.page.getByRole('navigation').getByRole('tab');
    await expect(tabs).toHaveCount(5);
    for (const tab of await tabs.all()) {
      const label = tab.getByText(await tab.getAttribute('aria-label'));
      await expect(label).toBeInViewport({ratio: 1});
      await expect(label).toHaveCSS('font-size', '24px');
      await expect(label).toHaveCSS('height', '32px');
    }
  }
});

test.afterEach(({usual}) => usual.startAfresh());

const TOGGLES = [
  ['tab', 'Associations', 'directory', 'aria-selected'],
  ['button', 'Favoris', 'directory', 'aria-pressed'],
  ['radio', 'Un objet', 'report-form', 'aria-checked'],
  ['checkbox', 'Roux', 'report-form?id={lostCat}', 'aria-checked'],
  ['switch', 'N’existe plus', 'directory/{bakery}/correct', 'aria-checked'],
] as const;

for (const [role, name, link, state] of TOGGLES) {
  test(`the space bar works a ${role}`, async ({usual}) => {
    await usual.open({link, as: 'camille'});
    const control = usual.page.getByRole(role, {name, exact: true});
    await expect(control).toHaveAttribute(state, 'false');
    await control.press('Space');
    await expect(control).toHaveAttribute(state, 'true');
  });
}

test('Enter opens a card, and Tab goes on from the new screen', async ({
  usual,
}) => {
  await usual.open({link: 'directory', press: 'Boulangerie du Moulin'});
  const {page} = usual;
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', {name: 'Retour'})).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('searchbox')).toBeVisible();
});
