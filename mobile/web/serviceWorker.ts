import {
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';

/** Filled in by the build. */
declare const RELEASE_FILES: PrecacheEntry[];

/** TypeScript's worker types cannot share a program with the DOM's. */
declare const self: EventTarget & {
  skipWaiting(): Promise<void>;
  clients: {
    claim(): Promise<void>;
    matchAll(options: {includeUncontrolled: boolean}): Promise<unknown[]>;
  };
};

const API_OR_FILE = /^\/api\/|^[^?]*\.\w+(\?|$)/;

precacheAndRoute(RELEASE_FILES);

registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: [API_OR_FILE],
  }),
);

self.addEventListener('activate', () => self.clients.claim());

// Taking over deletes the last release's files, which another open page may need.
self.addEventListener('message', async () => {
  const pages = await self.clients.matchAll({includeUncontrolled: true});
  if (pages.length === 1) {
    await self.skipWaiting();
  }
});
