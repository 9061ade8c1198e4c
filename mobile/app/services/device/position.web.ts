import type * as Phone from './position';

export const currentPosition: typeof Phone.currentPosition = () =>
  new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          status: 'found',
          position: {lat: coords.latitude, lng: coords.longitude},
        }),
      error =>
        resolve({
          status: error.code === error.PERMISSION_DENIED ? 'refused' : 'failed',
        }),
      {enableHighAccuracy: true, timeout: 15_000},
    );
  });
