import { act, fireEvent, screen } from '@testing-library/react-native';

import { listEvents } from '@/database/events';
import type { ShiftEvent } from '@/domain/shift-event';
import { deriveShiftProgress } from '@/domain/shift-totals';
import { MINUTE_MS } from '@/domain/time';
import { buildEvent, buildReport, buildShift, buildTime, SHIFT_ID } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';
import { stubUpload } from '@testing/sync-stubs';

import { TodayScreen } from '../TodayScreen';
import * as eventGridModule from './EventGrid';

/** Renders Today at `time` for a shift that started at 06:00. */
async function renderToday(time: string, laterEvents: ShiftEvent[] = []) {
  const events = [buildEvent('start', '06:00'), ...laterEvents];
  const shift = buildShift(deriveShiftProgress(buildShift(), events));
  const context = await createTestServices({
    now: buildTime(time),
    reports: [buildReport({ shift, events })],
  });
  return { ...context, ...(await renderScreen(<TodayScreen />, context)) };
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

describe('a tap', () => {
  it('shows its time and "address pending" while offline', async () => {
    await renderToday('07:10');

    await pressButton('Arrive loading');

    expect(screen.getByRole('status')).toHaveTextContent(/Arrive loading · 07:10.*address pending/);
  });

  it('shows its address in the toast when the lookup answers', async () => {
    const { http } = await renderToday('07:10');
    stubUpload(http);
    http.stub('GET /geocode/reverse', { address: '1 Test Street' });

    await pressButton('Arrive loading');

    expect(await screen.findByRole('status', { name: /1 Test Street/ })).toBeOnTheScreen();
  });

  it('reports failure when the disk is full', async () => {
    const { platform } = await renderToday('07:10');
    jest.spyOn(platform.database, 'transaction').mockImplementation(() => {
      throw new Error('database or disk is full');
    });

    await pressButton('Arrive loading');

    expect(screen.getByRole('status')).toHaveTextContent(/Not saved/);
  });

  it('shows the cause when the server rejects it', async () => {
    const { http } = await renderToday('07:10');
    stubUpload(http, () => 'shift_already_open');

    await pressButton('Arrive loading');

    expect(await screen.findByText(/You have another open shift/)).toBeOnTheScreen();
  });
});

describe('during a break', () => {
  it.each(['Arrive loading', 'Depart delivery', 'End work'])('disables %s', async (name) => {
    await renderToday('09:12', [buildEvent('breakStart', '09:00')]);

    expect(getButton(name)).toBeDisabled();
  });

  it('shows the length of the break', async () => {
    await renderToday('09:12', [buildEvent('breakStart', '09:00')]);

    expect(screen.getByText('0:12')).toBeOnTheScreen();
  });
});

describe('the clock', () => {
  it('advances the elapsed time without rendering the event buttons again', async () => {
    const renderEventGrid = jest.spyOn(eventGridModule, 'EventGrid');
    const { platform } = await renderToday('09:38');
    const initialRenderCount = renderEventGrid.mock.calls.length;

    await act(() => platform.clock.advanceTime(MINUTE_MS));

    expect(screen.getByText('3:39')).toBeOnTheScreen();
    expect(initialRenderCount).toBeGreaterThan(0);
    expect(renderEventGrid).toHaveBeenCalledTimes(initialRenderCount);
  });

  it('shows no negative time after it was set back', async () => {
    await renderToday('05:30');

    expect(screen.getByText('0:00')).toBeOnTheScreen();
  });
});

describe('the location banner', () => {
  it.each([
    ['denied', 'Location is not allowed'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location is switched off'],
    ['foregroundOnly', 'No route while the app is closed'],
  ] as const)('appears when access becomes %s mid-shift', async (access, expectedTitle) => {
    const { platform, services } = await renderToday('07:00');

    platform.location.setAccess(access);
    await act(services.tracking.checkAccess);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('links to the settings', async () => {
    const { platform, services } = await renderToday('07:00');
    platform.location.setAccess('denied');
    await act(services.tracking.checkAccess);

    await pressButton(/Location is not allowed/);

    expect(platform.location.openSettings).toHaveBeenCalled();
  });
});

describe('at a stop', () => {
  it('counts waiting from the appointed time, less breaks', async () => {
    await renderToday('09:55', [
      buildEvent('arriveLoad', '08:00', { appointedAt: buildTime('09:00') }),
      buildEvent('breakStart', '09:10'),
      buildEvent('breakEnd', '09:25'),
    ]);

    expect(screen.getByText('Waiting 0:40')).toBeOnTheScreen();
  });

  it('switches from waiting to handling in one tap', async () => {
    await renderToday('08:20', [buildEvent('arriveDelivery', '08:00')]);

    await pressButton('Start unloading');

    expect(screen.getByText('Unloading 0:00')).toBeOnTheScreen();
  });
});

describe('hour limits', () => {
  it('shows how long until a break is due', async () => {
    await renderToday('07:40');

    expect(screen.getByText('Break due in 2:20')).toBeOnTheScreen();
  });

  it('shows the duty span against its limit', async () => {
    await renderToday('07:40');

    expect(screen.getByText('Duty 1:50 of 13:00')).toBeOnTheScreen();
  });

  it('warns past the driving limit', async () => {
    await renderToday('10:05');

    expect(screen.getByText('Take a break now')).toBeOnTheScreen();
  });

  it('keeps the event buttons enabled past the driving limit', async () => {
    await renderToday('10:05');

    expect(getButton('Arrive loading')).toBeEnabled();
  });

  it('schedules both reminders', async () => {
    const { platform } = await renderToday('07:00');

    expect(platform.notifications.listNotifications()).toMatchObject([
      { at: buildTime('09:30'), title: 'Break due in 30 minutes' },
      { at: buildTime('18:50'), title: 'Still working?' },
    ]);
  });

  it('translates scheduled reminders when the language changes', async () => {
    const { platform, services } = await renderToday('07:00');

    await act(() => services.preferences.update({ language: 'ja' }));

    expect(platform.notifications.listNotifications()[0]?.title).toBe('あと30分で休憩が必要です');
  });

  it('cancels the break reminder at Start break', async () => {
    const { platform } = await renderToday('07:00');

    await pressButton('Start break');

    expect(platform.notifications.listNotifications()).toMatchObject([{ title: 'Still working?' }]);
  });

  it('cancels both reminders at End work', async () => {
    const { platform } = await renderToday('07:00');

    await pressButton('End work');

    expect(platform.notifications.listNotifications()).toEqual([]);
  });
});

describe('between End work and the post-duty roll-call', () => {
  it('offers to finish the roll-call', async () => {
    const { requestedRoutes } = await renderToday('17:05', [buildEvent('end', '17:00')]);

    await pressButton('Finish roll-call');

    expect(requestedRoutes).toMatchObject([{ name: 'PostRollCall' }]);
  });

  it('resumes work with a reason', async () => {
    await renderToday('17:05', [buildEvent('end', '17:00')]);

    await pressButton('Resume work');
    await pressButton('Another job came in');
    await pressButton('Resume work');

    expect(await screen.findByText('Deleted: Another job came in')).toBeOnTheScreen();
  });

  it('advises against inventing the roll-call after 3 hours', async () => {
    await renderToday('20:01', [buildEvent('end', '17:00')]);

    expect(screen.getByText(/If it did not take place, close the shift without it/)).toBeOnTheScreen();
  });

  it('no longer offers to resume after 60 minutes', async () => {
    await renderToday('18:01', [buildEvent('end', '17:00')]);

    expect(screen.queryByRole('button', { name: 'Resume work' })).toBeNull();
  });
});

it('records a refuel with its litres', async () => {
  const { db } = await renderToday('07:00');

  await pressButton('Refuel');
  await fireEvent.changeText(screen.getByLabelText('Fuel added'), '85,5');
  await pressButton('Save');

  expect(listEvents(db, SHIFT_ID).at(-1)).toMatchObject({ type: 'refuel', fuelLitres: 85.5 });
});

it('records an incident with its note', async () => {
  const { db } = await renderToday('07:00');

  await pressButton('Incident');
  await fireEvent.changeText(screen.getByLabelText('What happened?'), 'Scraped a mirror');
  await pressButton('Save');

  expect(listEvents(db, SHIFT_ID).at(-1)).toMatchObject({ type: 'incident', note: 'Scraped a mirror' });
});
