import {useEffect, useState, type ReactElement} from 'react';
import {DeviceEventEmitter} from 'react-native';

import {navigationRef} from '../../navigation/stack';
import {InAppBrowser} from './InAppBrowser';
import {SHOW_PAGE} from './showPage';

/** Shows the page asked of `openWebPage` above whatever screen is open. */
export function BrowserHost(): ReactElement | null {
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(SHOW_PAGE, setUrl);
    return () => subscription.remove();
  }, []);

  // A link or a notification would otherwise open out of sight, behind the page.
  useEffect(() => navigationRef.addListener('state', () => setUrl(null)), []);

  return url ? <InAppBrowser url={url} onClose={() => setUrl(null)} /> : null;
}
