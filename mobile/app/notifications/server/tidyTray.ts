import {callApi} from '../../services/api/callApi';
import {removeFromTray, trayMessages} from '../device/tray';
import {isUnread} from '../seen';

/** Takes out of the tray what was withdrawn, or read elsewhere, since it was shown. */
export async function tidyTray(): Promise<void> {
  // Looked at first, so that one shown while the list travels is not taken for withdrawn.
  const stale = new Set((await trayMessages()).map(({id}) => id));
  if (stale.size > 0) {
    const {items} = await callApi('GET /devices/current/notifications');
    items.filter(item => isUnread(item)).forEach(({id}) => stale.delete(id));
    await removeFromTray(({id}) => stale.has(id));
  }
}
