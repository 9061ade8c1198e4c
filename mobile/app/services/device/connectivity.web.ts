import type * as Phone from './connectivity';

export const watchConnectivity: typeof Phone.watchConnectivity = listener => {
  const watching = new AbortController();
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report, {signal: watching.signal});
  window.addEventListener('offline', report, {signal: watching.signal});
  report();
  return () => watching.abort();
};
