import type {Breadcrumb, ErrorEvent, Exception} from '@sentry/browser';
import {version} from '../../package.json';
import {buildSettings} from './buildSettings';

export const SCREEN_CRUMB = 'screen';

/** A message may quote a name or a number, so only the error's class and place are kept. */
const bareException = ({type, mechanism, stacktrace}: Exception): Exception => ({
  type: /^\w*(Error|Exception|Rejection)$/.test(type ?? '') ? type : 'Error',
  mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
  stacktrace: {
    frames: stacktrace?.frames
      // A line of a long message can pass for a frame, but has no position.
      ?.filter(frame => frame.lineno !== undefined && frame.colno !== undefined)
      .map(({filename, function: name, lineno, colno, in_app}) => ({
        filename: filename?.split(/[?#]/)[0],
        function: name,
        lineno,
        colno,
        in_app,
      })),
  },
});

/** Builds the report anew from what is allowed, so that nothing the SDK adds can carry client data. */
function bareEvent(event: ErrorEvent): ErrorEvent {
  const {event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta} = event;
  return {
    ...{type: undefined, event_id, timestamp, platform, level, release, environment},
    ...{dist, sdk, debug_meta},
    user: {id: event.user?.id},
    exception: {values: event.exception?.values?.map(bareException)},
    breadcrumbs: event.breadcrumbs,
  };
}

export const crashPolicy = {
  // Sentry finds a build's source map by these two.
  release: `loan-officer-field@${version}`,
  dist: buildSettings.buildNumber,
  beforeSend: bareEvent,
  beforeBreadcrumb: (crumb: Breadcrumb) => (crumb.category === SCREEN_CRUMB ? crumb : null),
  sendDefaultPii: false,
  sendClientReports: false,
};
