import * as Sentry from '@sentry/react-native';
import {crashPolicy} from './crashPolicy';

export function startSdk(dsn: string) {
  // The native SDK would store reports for later, and send its own past `beforeSend`.
  Sentry.init({
    dsn,
    ...crashPolicy,
    enableNative: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
}

export {addBreadcrumb, captureException, setUser} from '@sentry/react-native';
