import { act, fireEvent, screen } from '@testing-library/react-native';

import { BASEMAP_COLORS } from '@/theme/basemap-colors';
import { buildEvent } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import type { MapCommand, MapPageEvent } from './messages';
import { RouteMap } from './RouteMap';

const DEPOT = { lat: 35.58, lon: 139.74 };
const CUSTOMER = { lat: 35.6, lon: 139.7 };
const EVENTS = [
  buildEvent('start', '06:00', DEPOT),
  buildEvent('arriveLoad', '07:00'),
  buildEvent('arriveDelivery', '09:00', CUSTOMER),
  buildEvent('breakStart', '10:00', CUSTOMER),
  buildEvent('end', '15:00', DEPOT),
];

function sendPageEvent(event: MapPageEvent) {
  return fireEvent(screen.getByTestId('web-view'), 'message', event);
}

async function renderRouteMap() {
  const { services, platform } = await createTestServices();
  await renderScreen(<RouteMap points={[DEPOT, CUSTOMER]} events={EVENTS} interactive />, { services });
  await sendPageEvent({ type: 'ready' });
  const listCommands = (): MapCommand[] => platform.postWebViewMessage.mock.calls.flat();
  const initialCommands = listCommands();
  platform.postWebViewMessage.mockClear();
  return { services, initialCommands, listLaterCommands: listCommands };
}

it('draws the route with its start, its located stops and its end', async () => {
  const { initialCommands } = await renderRouteMap();

  expect(initialCommands).toMatchObject([
    { type: 'configure' },
    {
      path: [
        [35.58, 139.74],
        [35.6, 139.7],
      ],
    },
    { changedMarkers: [{ symbol: 'S' }, { symbol: '2', ...CUSTOMER }, { symbol: 'E' }] },
    { type: 'fitContent' },
  ]);
});

it('sends everything again after the page reloads', async () => {
  const { initialCommands, listLaterCommands } = await renderRouteMap();

  await sendPageEvent({ type: 'ready' });

  expect(listLaterCommands()).toEqual(initialCommands);
});

it('changes to the dark colours without moving the view', async () => {
  const { services, listLaterCommands } = await renderRouteMap();

  await act(() => services.preferences.update({ appearance: 'dark' }));

  expect(listLaterCommands()).toMatchObject([{ settings: { basemapColors: BASEMAP_COLORS.dark } }]);
});

it('fits the route on request', async () => {
  const { listLaterCommands } = await renderRouteMap();

  await pressButton('Show everything on the map');

  expect(listLaterCommands()).toEqual([{ type: 'fitContent' }]);
});

it("shows the basemap's attribution", async () => {
  await renderRouteMap();

  await sendPageEvent({ type: 'basemapChange', basemap: { hasTiles: true, attribution: '© OpenStreetMap' } });

  expect(screen.getByText('© OpenStreetMap')).toBeVisible();
});

it('shows a notice when there are no tiles', async () => {
  await renderRouteMap();

  await sendPageEvent({ type: 'basemapChange', basemap: { hasTiles: false, attribution: null } });

  expect(screen.getByText('Street map unavailable')).toBeVisible();
});
