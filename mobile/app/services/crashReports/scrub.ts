import type {ErrorEvent, Exception} from '@sentry/react-native';

const LONGEST_TEXT = 1000;
const QUERY = /(\S)[?#]\S+/g;
const EMAIL = /\S*(?:@|%40)\S*/gi;
/** Tokens and one-time links are long runs with no space; so are record ids. */
const SECRET = /[\w.~+=-]{20,}/g;

export function scrubText(text: string): string {
  return text
    .slice(0, LONGEST_TEXT)
    .replace(QUERY, '$1')
    .replace(EMAIL, '[e-mail]')
    .replace(SECRET, run => (isCodeName(run) ? run : '[hidden]'));
}

/** Such as `navigation.getParent`, which a report needs and which is no secret. */
function isCodeName(run: string): boolean {
  return /^[a-z]*(?:(?:[A-Z]|[.-][A-Za-z])[a-z]{2,})*$/.test(run);
}

function scrubException({value, stacktrace, ...rest}: Exception): Exception {
  return {
    ...rest,
    value: value && scrubText(value),
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.map(frame => ({
        ...frame,
        // A frame outside any script is named after the page's address.
        filename: /\.(?:m?js|bundle|jsbundle)$/.test(frame.filename ?? '')
          ? frame.filename
          : scrubText(frame.filename ?? ''),
      })),
    },
  };
}

/** Keeps what locates a fault and the user's id; drops all that users type or hold. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    transaction: undefined,
    user: event.user?.id ? {id: event.user.id} : undefined,
    message: event.message && scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(scrubException),
    },
  };
}
