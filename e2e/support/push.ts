import type {Page} from '@playwright/test';

import type {TestApi, TestVillage} from './api';

/** Resolves when the page's stream opens. Call it before what opens the page. */
export function listening(page: Page) {
  return page.waitForResponse(/\/devices\/current\/stream/);
}

/** Does something that changes the device's topics, and waits until the server knows. */
export async function changingTopics(page: Page, act: () => Promise<unknown>) {
  const registered = page.waitForResponse(/\/api\/v1\/devices$/);
  await act();
  await registered;
}

/** The toast that an arriving notification shows. */
export function toastOf(page: Page, text: string) {
  return page.getByRole('alert').filter({hasText: text});
}

export function sendPush(
  api: TestApi,
  {slug, operator}: TestVillage,
  kind: string,
  push: {title: string; body?: string; target?: string},
) {
  return api.call('POST /villages/:slug/pushes', {
    as: operator,
    params: {slug},
    body: {
      topic: `${slug}:${kind}`,
      body: 'Plus de détails en mairie.',
      ...push,
    },
  });
}

/** Plays the browser's own question, which a headless one always answers with no. */
export function answerPermission(page: Page, answer: NotificationPermission) {
  return page.addInitScript(given => {
    Object.defineProperty(Notification, 'permission', {
      get: () => sessionStorage.getItem('permission') ?? 'default',
    });
    Notification.requestPermission = async () => {
      sessionStorage.setItem('permission', given);
      return given;
    };
  }, answer);
}
