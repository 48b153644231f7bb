import * as Sentry from '@sentry/react-native';
import { omit, pick } from 'es-toolkit';
import * as Device from 'expo-device';
import type { CrashReporter } from '../types/platform';

const TRANSPORT_TAG = 'transport_failure';

/** A stack starts with the error's message, and the SDK can parse a line of it as a frame. */
function scrubFrame(frame: Sentry.StackFrame, errorMessage = ''): Sentry.StackFrame {
  const isNameInMessage = frame.function !== undefined && errorMessage.includes(frame.function);
  return isNameInMessage ? omit(frame, ['function']) : frame;
}

function scrubException(exception: Sentry.Exception): Sentry.Exception {
  const frames = exception.stacktrace?.frames?.map((frame) => scrubFrame(frame, exception.value));
  return { ...pick(exception, ['type', 'mechanism']), stacktrace: frames && { frames } };
}

/**
 * Copies only the fields that cannot hold a name, an address or a reading. Error messages can hold
 * any of them, so a report has the error's type and stack, and no message.
 */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const failureKind = event.tags?.[TRANSPORT_TAG];
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    message: failureKind ? `Transport failure: ${String(failureKind)}` : undefined,
    exception: event.exception && {
      values: event.exception.values?.map(scrubException),
    },
    contexts: {
      device: {
        manufacturer: Device.manufacturer ?? undefined,
        model: Device.modelName ?? undefined,
      },
      os: { version: Device.osVersion ?? undefined },
    },
  };
}

export function createSentryReporter(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    // Native crashes skip beforeSend, so nothing private may be collected in the first place.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    beforeSend: scrubEvent,
  });
  return {
    reportError: (error) => void Sentry.captureException(error),
    reportTransportFailure: (kind) =>
      void Sentry.captureEvent({ level: 'warning', tags: { [TRANSPORT_TAG]: kind } }),
  };
}
