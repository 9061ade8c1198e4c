const QUIET_MS = 2000;

/** Resolves once nothing has arrived for a while: the first screen has what it needs. */
function networkQuiet(): Promise<void> {
  return new Promise(resolve => {
    let timer = setTimeout(done, QUIET_MS);
    const observer = new PerformanceObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(done, QUIET_MS);
    });
    observer.observe({type: 'resource'});
    function done() {
      observer.disconnect();
      resolve();
    }
  });
}

/** A release fetched on an earlier visit starts now, before anything is typed. */
async function startWaitingRelease(workers: ServiceWorkerContainer) {
  const waiting = (await workers.getRegistration())?.waiting;
  if (waiting) {
    workers.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage('take-over');
  }
}

export async function keepAppOffline() {
  // Absent on a page served without HTTPS.
  if (!('serviceWorker' in navigator)) {
    return;
  }
  try {
    await startWaitingRelease(navigator.serviceWorker);
    await networkQuiet();
    await navigator.serviceWorker.register('/sw.js');
  } catch {
    // Offline, or storage is refused: the app runs on, and the next visit tries again.
  }
}
