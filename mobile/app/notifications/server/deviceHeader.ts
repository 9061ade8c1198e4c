import {DEVICE_HEADER} from '@village/contract/notifications/device';

import {http} from '../../services/api/client';
import {deviceToken} from '../device/deviceToken';

// The token goes only to the routes that are about this device.
http.interceptors.request.use(async config => {
  if (config.url?.startsWith('/devices/current/')) {
    config.headers.set(DEVICE_HEADER, await deviceToken());
  }
  return config;
});
