import {useEffect, useState, type ReactElement} from 'react';
import {DeviceEventEmitter} from 'react-native';

import {InAppBrowser} from './InAppBrowser';
import {SHOW_PAGE} from './showPage';

/** Shows the page asked of `openWebPage` above whatever screen is open. */
export function BrowserHost(): ReactElement | null {
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(SHOW_PAGE, setUrl);
    return () => subscription.remove();
  }, []);

  return url ? <InAppBrowser url={url} onClose={() => setUrl(null)} /> : null;
}
