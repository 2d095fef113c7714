import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

function scrubEvent(event: Partial<Sentry.ErrorEvent>, originalException: unknown = new Error()) {
  createCrashReporter(DSN);
  return jest
    .mocked(Sentry.init)
    .mock.lastCall?.[0].beforeSend?.({ type: undefined, ...event }, { originalException });
}

it.each([undefined, ''])('does not start Sentry with the DSN %j', (dsn) => {
  createCrashReporter(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('sends a reported error to Sentry', () => {
  const error = new Error('failure');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it("keeps requests out of the native SDK's reports", () => {
  createCrashReporter(DSN);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({
      maxBreadcrumbs: 0,
      enableNetworkBreadcrumbs: false,
      enableCaptureFailedRequests: false,
    }),
  );
});

it('removes locations, tokens and health answers from a report', () => {
  const event = scrubEvent({
    message: 'symptoms=private',
    exception: { values: [{ type: 'Error', value: 'alcoholMgL=private' }] },
    breadcrumbs: [{ data: { url: '/geocode/reverse?lat=private' } }],
    extra: { __serialized__: { health: 'private' } },
    request: { headers: { Authorization: 'Bearer private' } },
    user: { email: 'private@example.com' },
  });

  expect(JSON.stringify(event)).not.toContain('private');
});

it("keeps an error's type, code and stack", () => {
  const stacktrace = { frames: [{ function: 'recordEvent' }] };
  const error = Object.assign(new Error('rolled back'), { code: 'storage_failed' });

  const event = scrubEvent(
    { exception: { values: [{ type: 'AppError', value: error.message, stacktrace }] } },
    error,
  );

  expect(event).toEqual({
    exception: { values: [{ type: 'AppError', value: 'storage_failed', stacktrace }] },
  });
});
