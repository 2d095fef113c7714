import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { isAccurateFix } from '@/domain/sampling';

import { createLocationService } from './location';
import { toLocationFix } from './location-fix';
import { defineLocationTask } from './location-tracking';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const expoLocation = jest.mocked(Location);
const NOTICE = { title: 'On duty', body: 'Recording your route' };
const FIX = { at: '2027-01-22T00:00:00.000Z', lat: 35.58, lon: 139.74, accuracyM: 8, speedKmh: 36 };

function buildLocation(coords = {}) {
  return {
    timestamp: Date.parse(FIX.at) + 0.4,
    coords: { latitude: FIX.lat, longitude: FIX.lon, accuracy: 8, speed: 10, ...coords },
  } as Location.LocationObject;
}

function buildPermission(status: string, details = {}) {
  return { status, granted: status === 'granted', ...details } as Location.LocationPermissionResponse;
}

function setUpLocation({
  isEnabled = true,
  foreground = 'granted',
  background = 'granted',
  details = {},
  isTaskRegistered = false,
} = {}) {
  const watch = { remove: jest.fn() };
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(foreground, details));
  expoLocation.getBackgroundPermissionsAsync.mockResolvedValue(buildPermission(background));
  expoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(isTaskRegistered);
  expoLocation.watchPositionAsync.mockResolvedValue(watch);
  return { location: createLocationService(), watch };
}

describe('access', () => {
  it.each([
    ['servicesOff', { isEnabled: false }],
    ['undetermined', { foreground: 'undetermined' }],
    ['denied', { foreground: 'denied' }],
    ['approximate', { details: { ios: { accuracy: 'reduced' } } }],
    ['approximate', { details: { android: { accuracy: 'coarse' } } }],
    ['foregroundOnly', { background: 'denied' }],
    ['granted', {}],
  ])('is %s for %j', async (expectedAccess, phoneState) => {
    const { location } = setUpLocation(phoneState);

    expect(await location.getAccess()).toBe(expectedAccess);
  });

  it('requests foreground access without the background prompt', async () => {
    await setUpLocation().location.requestForegroundAccess();

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('requests background access', async () => {
    await setUpLocation().location.requestBackgroundAccess();

    expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalled();
  });

  it("opens the app's settings when access is denied", async () => {
    await setUpLocation({ foreground: 'denied' }).location.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('opens the location switch when location is off, on Android only', async () => {
    await setUpLocation({ isEnabled: false }).location.openSettings();

    expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
      Platform.select({ android: [['android.settings.LOCATION_SOURCE_SETTINGS']], ios: [] }),
    );
  });
});

describe('one fix', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('converts the time and speed', async () => {
    expoLocation.getCurrentPositionAsync.mockResolvedValue(buildLocation());

    expect(await setUpLocation().location.getCurrentFix(1000)).toEqual(FIX);
  });

  it('is null when the request hangs for timeoutMs', async () => {
    expoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const fixPromise = setUpLocation().location.getCurrentFix(1000);
    jest.advanceTimersByTime(1000);

    expect(await fixPromise).toBeNull();
  });

  it('is null when the request is rejected', async () => {
    expoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'));

    expect(await setUpLocation().location.getCurrentFix(1000)).toBeNull();
  });

  it('has no speed when iOS reports -1', () => {
    expect(toLocationFix(buildLocation({ speed: -1 })).speedKmh).toBeNull();
  });

  it('is inaccurate when the phone reports no accuracy', () => {
    expect(isAccurateFix(toLocationFix(buildLocation({ accuracy: null })))).toBe(false);
  });
});

describe('tracking', () => {
  it.each([
    [
      'a high-accuracy fix every 4 s',
      { accuracy: Location.Accuracy.High, timeInterval: 4000, distanceInterval: 0 },
    ],
    ['no automatic pause', { pausesUpdatesAutomatically: false }],
    ['at most one background task run in 3 s', { deferredUpdatesInterval: 3000 }],
    [
      'a foreground service that outlives the activity',
      {
        foregroundService: {
          notificationTitle: NOTICE.title,
          notificationBody: NOTICE.body,
          killServiceOnDestroy: false,
        },
      },
    ],
  ])('requests %s', async (_description, expectedOptions) => {
    await setUpLocation().location.startTracking(NOTICE);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      'shift-tracking',
      expect.objectContaining(expectedOptions),
    );
  });

  it('starts no background task without background access', async () => {
    await setUpLocation({ background: 'denied' }).location.startTracking(NOTICE);

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('delivers fixes from a foreground watch without background access', async () => {
    const { location } = setUpLocation({ background: 'denied' });
    const handleFixes = jest.fn();
    location.setFixHandler(handleFixes);
    await location.startTracking(NOTICE);

    expoLocation.watchPositionAsync.mock.lastCall?.[1](buildLocation());

    expect(handleFixes).toHaveBeenCalledWith([FIX]);
  });

  it('starts nothing when access is denied', async () => {
    await setUpLocation({ foreground: 'denied' }).location.startTracking(NOTICE);

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  });

  it('removes the first foreground watch when started twice', async () => {
    const { location, watch } = setUpLocation({ background: 'denied' });

    await location.startTracking(NOTICE);
    await location.startTracking(NOTICE);

    expect(watch.remove).toHaveBeenCalledTimes(1);
  });

  it('stops the foreground watch', async () => {
    const { location, watch } = setUpLocation({ background: 'denied' });
    await location.startTracking(NOTICE);

    await location.stopTracking();

    expect(watch.remove).toHaveBeenCalled();
  });

  it('stops a task that an earlier process registered', async () => {
    await setUpLocation({ isTaskRegistered: true }).location.stopTracking();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('shift-tracking');
  });

  it('does not stop a task that is not registered', async () => {
    await setUpLocation().location.stopTracking();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe('the background task', () => {
  async function runTask(body: { data: unknown; error: { code: number; message: string } | null }) {
    const handleFixes = jest.fn();
    defineLocationTask(handleFixes);
    const executionInfo = { eventId: '1', taskName: 'shift-tracking' };
    await jest.mocked(defineTask).mock.lastCall?.[1]({ ...body, executionInfo });
    return handleFixes;
  }

  it('passes its locations to the handler', async () => {
    const handleFixes = await runTask({ data: { locations: [buildLocation()] }, error: null });

    expect(handleFixes).toHaveBeenCalledWith([FIX]);
  });

  it('calls the handler without fixes after an error', async () => {
    const handleFixes = await runTask({ data: null, error: { code: 1, message: 'denied' } });

    expect(handleFixes).toHaveBeenCalledWith([]);
  });
});
