import {store} from '../app/redux/store';
import {preferencesChanged} from '../app/redux/preferencesSlice';
import {signedOut} from '../app/redux/accountSlice';

export function aNotification(sequence, fields = {}) {
  return {
    id: `n${sequence}`,
    sequence,
    village: 'valmoulin',
    topics: ['valmoulin:alerts'],
    userId: null,
    title: {fr: `Alerte ${sequence}`, en: `Alert ${sequence}`},
    body: {fr: 'Détails', en: 'Details'},
    target: null,
    createdAt: '2027-01-06T08:00:00.000Z',
    readAt: null,
    ...fields,
  };
}

/** A phone on which nobody has signed in or chosen anything. */
export function resetPhone() {
  const keys = Object.keys(store.getState().preferences);
  store.dispatch(
    preferencesChanged(Object.fromEntries(keys.map(key => [key, null]))),
  );
  store.dispatch(signedOut());
}

/** Notifee's record of a notification in the tray. */
export function displayed(message) {
  return {
    notification: {id: message.id, data: {message: JSON.stringify(message)}},
  };
}
