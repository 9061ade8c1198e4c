import {
  DEVICE_HEADER,
  HEARTBEAT_MS,
  type StreamEvent,
} from '@village/contract/notifications/device';
import {createParser} from 'eventsource-parser';

import {apiUrl} from '../../services/api/urls';

export const SILENCE_MS = 2.5 * HEARTBEAT_MS;

interface Listener {
  onEvent(event: StreamEvent, data: string): void;
  /** The stream was refused, cut or went silent. Not called after closing it. */
  onLost(): void;
}

/**
 * Reads the device's server-sent events, and returns the function that stops.
 * `EventSource` cannot send a header, and React Native has none.
 */
export function openStream(
  token: string,
  after: number,
  {onEvent, onLost}: Listener,
): () => void {
  const request = new XMLHttpRequest();
  const parser = createParser({
    onEvent: ({event, data}) => onEvent(event as StreamEvent, data),
  });
  let watchdog = setTimeout(lose, SILENCE_MS);
  let readLength = 0;
  let isClosed = false;

  function close() {
    isClosed = true;
    clearTimeout(watchdog);
    request.abort();
  }

  function lose() {
    if (!isClosed) {
      close();
      onLost();
    }
  }

  function read() {
    if (isClosed || request.status !== 200) {
      return;
    }
    clearTimeout(watchdog);
    watchdog = setTimeout(lose, SILENCE_MS);
    const fresh = request.responseText.slice(readLength);
    readLength += fresh.length;
    parser.feed(fresh);
  }

  request.addEventListener('progress', read);
  request.addEventListener('loadend', () => {
    read();
    lose();
  });
  request.open('GET', apiUrl('GET /devices/current/stream', {query: {after}}));
  request.setRequestHeader('Accept', 'text/event-stream');
  request.setRequestHeader(DEVICE_HEADER, token);
  request.send();
  return close;
}
