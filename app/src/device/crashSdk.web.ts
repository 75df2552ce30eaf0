import {globalHandlersIntegration, init} from '@sentry/browser';
import {crashPolicy} from './crashPolicy';

export function startSdk(dsn: string) {
  init({dsn, ...crashPolicy, defaultIntegrations: [globalHandlersIntegration()]});
}

export {addBreadcrumb, captureException, setUser} from '@sentry/browser';
