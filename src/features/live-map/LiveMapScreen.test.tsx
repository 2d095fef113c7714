import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LiveDriver, LiveMessage } from '@/api/generated';
import { MINUTE_MS } from '@/domain/time';
import type { MapCommand, MapPageEvent } from '@/map/messages';
import { buildTime, DRIVER_ID, SHIFT_ID, TEST_DATE } from '@testing/factories';
import { buildLiveDriver, buildLivePosition, mockWebSockets } from '@testing/live-updates';
import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { LiveMapScreen } from './LiveMapScreen';

const SERVER_TIME = buildTime('09:41');
const NO_SHIFT = { shift: null, lastEvent: null, position: null };
const KEN = buildLiveDriver();
const AYA = buildLiveDriver({ driverId: 'aya', displayName: 'Aya Mori' });
const BLOCKED_DRIVER = buildLiveDriver({
  ...NO_SHIFT,
  driverId: 'daiki',
  displayName: 'Daiki Kato',
  status: 'blocked',
  blockingRollCall: { id: 'roll-call', date: TEST_DATE, at: buildTime('05:50'), alcoholMgL: 0.1 },
});

function sendPageEvent(event: MapPageEvent) {
  return fireEvent(screen.getByTestId('web-view'), 'message', event);
}

/** Without `drivers` the server is unreachable. */
async function renderLiveMap(drivers?: LiveDriver[], phoneTime = SERVER_TIME) {
  const { services, platform, http } = await createTestServices({
    now: phoneTime,
    member: { role: 'manager' },
  });
  const sockets = mockWebSockets(platform.transport);
  if (drivers) http.stub('GET /live', { serverTime: SERVER_TIME, drivers });
  const { requestedRoutes } = await renderScreen(<LiveMapScreen />, { services });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  if (drivers?.some(({ position }) => position)) await sendPageEvent({ type: 'ready' });

  const listCommands = (): MapCommand[] => platform.postWebViewMessage.mock.calls.flat();
  return {
    platform,
    requestedRoutes,
    listCommands,
    listPostedMarkers: () =>
      listCommands().flatMap((command) => (command.type === 'updateMarkers' ? command.changedMarkers : [])),
    deliverMessage: (message: LiveMessage) => act(() => sockets.at(-1)?.deliverMessage(message)),
  };
}

it('captions a marker with the name, the status and the time of the fix', async () => {
  const { listPostedMarkers } = await renderLiveMap([{ ...KEN, status: 'onBreak' }]);

  expect(listPostedMarkers()).toMatchObject([
    { tone: 'warning', caption: { title: 'Ken Sato', subtitle: 'Break · 09:41' } },
  ]);
});

it.each([
  [10, 'success'],
  [11, 'neutral'],
])('after %i minutes without a position the marker has the tone %s', async (minutes, tone) => {
  const { platform, listPostedMarkers } = await renderLiveMap([KEN]);

  await act(() => platform.clock.advanceTime(minutes * MINUTE_MS));

  expect(listPostedMarkers().at(-1)?.tone).toBe(tone);
});

it("measures a position's age on the server's clock", async () => {
  await renderLiveMap(
    [{ ...KEN, position: buildLivePosition({ at: buildTime('09:27') }) }],
    buildTime('15:00'),
  );

  expect(screen.getByText(/^No position for 14 min/)).toBeVisible();
});

it('posts one marker and no view change for one position among 1,000', async () => {
  const otherDrivers = Array.from({ length: 999 }, (_, index) =>
    buildLiveDriver({ driverId: `driver-${index}` }),
  );
  const { platform, deliverMessage, listCommands } = await renderLiveMap([KEN, ...otherDrivers]);
  platform.postWebViewMessage.mockClear();

  await deliverMessage({ type: 'position', position: buildLivePosition({ lat: 35.6 }) });

  await waitFor(() =>
    expect(listCommands()).toMatchObject([
      { changedMarkers: [{ id: DRIVER_ID, lat: 35.6 }], removedIds: [] },
    ]),
  );
});

it('removes the marker of a driver who ended work', async () => {
  const { deliverMessage, listCommands } = await renderLiveMap([KEN, AYA]);
  const driver = buildLiveDriver({ status: 'awaitingRollCall', position: null });

  await deliverMessage({ type: 'driver', driverId: DRIVER_ID, shiftId: SHIFT_ID, driver });

  await waitFor(() =>
    expect(listCommands().at(-1)).toMatchObject({ changedMarkers: [], removedIds: [DRIVER_ID] }),
  );
});

it("opens the driver's report from a marker", async () => {
  const { requestedRoutes } = await renderLiveMap([KEN, AYA]);

  await sendPageEvent({ type: 'markerPress', markerId: DRIVER_ID });

  expect(requestedRoutes).toEqual([{ name: 'ReportDetail', params: { shiftId: SHIFT_ID } }]);
});

it('moves the map to a driver on request', async () => {
  const { listCommands } = await renderLiveMap([KEN]);

  await pressButton('Show Ken Sato on the map');

  expect(listCommands().at(-1)).toEqual({ type: 'focusPosition', position: { lat: 35.58, lon: 139.74 } });
});

it('counts a driver who has no position as on duty', async () => {
  await renderLiveMap([KEN, { ...AYA, position: null }]);

  expect(screen.getByText('2 drivers on duty')).toBeVisible();
});

it('lists a driver who has no position', async () => {
  await renderLiveMap([{ ...AYA, position: null }]);

  expect(screen.getByText('No position yet')).toBeVisible();
});

it("counts blocked drivers in the panel's header", async () => {
  await renderLiveMap([KEN, BLOCKED_DRIVER]);

  expect(screen.getByText('1 blocked')).toBeVisible();
});

it('lists drivers on duty, then blocked, then not started', async () => {
  await renderLiveMap([{ ...AYA, ...NO_SHIFT, status: 'notStarted' }, BLOCKED_DRIVER, KEN]);

  const names = screen.getAllByText(/^(Aya|Daiki|Ken) /).flatMap(({ children }) => children);
  expect(names).toEqual(['Ken Sato', 'Daiki Kato', 'Aya Mori']);
});

it("opens a blocked driver's roll-call", async () => {
  const { requestedRoutes } = await renderLiveMap([BLOCKED_DRIVER]);

  await pressButton(/Daiki Kato/);

  expect(requestedRoutes).toEqual([
    {
      name: 'RollCallList',
      params: { filter: { startDate: TEST_DATE, endDate: TEST_DATE }, rollCallId: 'roll-call' },
    },
  ]);
});

it('offers the invite code when the company has no drivers', async () => {
  await renderLiveMap([]);

  expect(screen.getByRole('button', { name: 'Share invite code' })).toBeVisible();
});

it('shows a failed load as an error', async () => {
  await renderLiveMap();

  expect(screen.getByText('No connection')).toBeVisible();
});

it('recovers from a failed load when the socket connects', async () => {
  const { deliverMessage } = await renderLiveMap();

  await deliverMessage({ type: 'snapshot', snapshot: { serverTime: SERVER_TIME, drivers: [KEN] } });

  expect(await screen.findByText('1 driver on duty')).toBeVisible();
  expect(screen.getByText('Live')).toBeVisible();
});

it('renders only the visible rows of 10,000 drivers', async () => {
  const drivers = Array.from({ length: 10_000 }, (_, index) =>
    buildLiveDriver({ driverId: `driver-${index}` }),
  );

  await renderLiveMap(drivers);

  expect(screen.getAllByText('Ken Sato').length).toBeLessThan(30);
});
