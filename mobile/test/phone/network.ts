import {readFile} from 'node:fs/promises';

import settings from 'phone-app-settings';
import {DeviceEventEmitter} from 'react-native';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';

// Node's own, which `phoneGlobals` replaces.
const {FormData} = globalThis;

const emit = (event, ...args) => DeviceEventEmitter.emit(event, args);
const running = new Map();
let lastId = 0;
let origin;

/** Where the app's calls really go. With none, the server is down. */
export function serveFrom(url) {
  origin = url;
  running.forEach(call => call.abort());
}

async function bodyOf({string, formData} = {}) {
  if (!formData) {
    return string;
  }
  const form = new FormData();
  for (const {fieldName, uri, name, type, string: text} of formData) {
    if (uri) {
      form.append(fieldName, new Blob([await readFile(uri)], {type}), name);
    } else {
      form.append(fieldName, text);
    }
  }
  return form;
}

async function exchange(id, {url, data, isIncremental, ...request}) {
  if (!origin || !url.startsWith(`${settings.server}/`)) {
    throw new Error('Could not connect');
  }
  const reply = await fetch(origin + url.slice(settings.server.length), {
    ...request,
    body: await bodyOf(convertRequestBody(data) ?? undefined),
  });
  const headers = Object.fromEntries(reply.headers);
  emit('didReceiveNetworkResponse', id, reply.status, headers, url);
  if (isIncremental) {
    for await (const bytes of reply.body ?? []) {
      const text = Buffer.from(bytes).toString();
      emit('didReceiveNetworkIncrementalData', id, text, bytes.length, -1);
    }
  } else {
    emit('didReceiveNetworkData', id, await reply.text());
  }
}

/** Stands in for the native module under React Native's `XMLHttpRequest`. */
export const networking = {
  addListener: (event, listener) =>
    DeviceEventEmitter.addListener(event, listener),
  abortRequest: id => running.get(id)?.abort(),
  sendRequest(method, _name, url, headers, data, _type, ...rest) {
    const [isIncremental, , onCreated] = rest;
    const id = ++lastId;
    const call = new AbortController();
    const {signal} = call;
    running.set(id, call);
    onCreated(id);
    exchange(id, {method, url, headers, data, isIncremental, signal})
      .catch(error => error.message)
      .then(fault => {
        running.delete(id);
        emit('didCompleteNetworkResponse', id, fault, false);
      });
  },
};
