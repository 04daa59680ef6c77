import * as Sentry from '@sentry/react-native';
import { isObject, mapValues } from '#domain/shared/values';

// A signed URL's query is a credential.
const scrubText = (text) =>
  text
    .replace(/(https?:\/\/[^\s?]+)\?\S*/g, '$1')
    .replace(/[\w.%+'-]+@[\w-]+(\.[\w-]+)+/g, '[e-mail]');

const scrub = (value) => {
  if (typeof value === 'string') return scrubText(value);
  if (Array.isArray(value)) return value.map(scrub);
  return isObject(value) ? mapValues(value, scrub) : value;
};

// Console lines and touch labels may hold names and typed text.
const keepRequestsOnly = ({ data, ...breadcrumb }) =>
  breadcrumb.type === 'http'
    ? scrub({
        ...breadcrumb,
        data: { method: data?.method, url: data?.url, status_code: data?.status_code },
      })
    : null;

/** With no DSN, Sentry stays off. People are known to it by id alone. */
export const startCrashReports = (dsn) => {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // iOS would record native requests, whole URLs included, where no filter here can reach them.
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
    enableCaptureFailedRequests: false,
    beforeBreadcrumb: keepRequestsOnly,
    beforeSend: (event) => ({
      ...event,
      message: scrub(event.message),
      exception: scrub(event.exception),
      extra: undefined,
      breadcrumbs: event.breadcrumbs?.map(keepRequestsOnly).filter(Boolean),
    }),
  });

  return {
    capture: (error) => void Sentry.captureException(error),
    identify: (id) => Sentry.setUser(id && { id }),
  };
};
