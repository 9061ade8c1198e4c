// Naming the parts lets the bundler leave out the rest of the SDK.
export {captureException, captureMessage, init, setUser} from '@sentry/browser';
