import {useEffect} from 'react';

import {reportError} from '../services/crashReports/crashReports';
import {followOtherTabs} from './device/otherTabs';
import {noteLaunchingTap} from './device/tray';
import {ServerPushChannel} from './server/ServerPushChannel';
import {usePush} from './usePush';

const channel = new ServerPushChannel();

export function PushEffect() {
  usePush(channel);
  useEffect(followOtherTabs, []);
  useEffect(() => {
    noteLaunchingTap().catch(reportError);
    return () => channel.close();
  }, []);
  return null;
}
