/** The saved page serves every village, so it lacks the link that the server writes for each. */
export function linkManifest() {
  const [, slug] = location.pathname.split('/');
  const isSaved = Boolean(navigator.serviceWorker?.controller);
  if (isSaved && slug) {
    const link = document.createElement('link');
    link.rel = 'manifest';
    link.href = `/${slug}/manifest.webmanifest`;
    document.head.append(link);
  }
}
