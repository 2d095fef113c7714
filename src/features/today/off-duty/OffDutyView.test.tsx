import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildDefect,
  buildEvent,
  buildInspection,
  buildReport,
  buildRollCall,
  buildShift,
  buildTime,
  buildVehicle,
  VEHICLE_ID,
} from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';
import { createTestServices, type TestServicesOptions } from '@testing/services';

import { TodayScreen } from '../TodayScreen';

const EXPIRED_CHECKS_TITLE = 'Yesterday’s checks no longer count';
const COMPLETED_CHECKS = { rollCalls: [buildRollCall()], inspections: [buildInspection()] };

async function renderToday(options: TestServicesOptions = {}) {
  const { services, platform } = await createTestServices(options);
  return { platform, ...(await renderScreen(<TodayScreen />, { services })) };
}

describe('Start work', () => {
  it('opens the vehicle picker when no vehicle is chosen', async () => {
    const { requestedRoutes } = await renderToday({
      vehicles: [buildVehicle(), buildVehicle({ id: 'other-vehicle-id' })],
      selectedVehicleId: null,
    });

    await pressButton('Start work');

    expect(requestedRoutes).toMatchObject([{ name: 'VehiclePicker' }]);
  });

  it('opens the roll-call when only the inspection is done', async () => {
    const { requestedRoutes } = await renderToday({ inspections: [buildInspection()] });

    await pressButton('Start work');

    expect(requestedRoutes).toEqual([
      { name: 'PreRollCall', params: { vehicleId: VEHICLE_ID, isStartFlow: true } },
    ]);
  });

  it('opens the inspection when only the roll-call is done', async () => {
    const { requestedRoutes } = await renderToday({ rollCalls: [buildRollCall()] });

    await pressButton('Start work');

    expect(requestedRoutes).toMatchObject([{ name: 'InspectionForm' }]);
  });

  it('starts the shift when both checks are done', async () => {
    await renderToday(COMPLETED_CHECKS);

    await pressButton('Start work');

    expect(await screen.findByText('On duty since 06:00')).toBeOnTheScreen();
  });

  it('starts with an open defect after it is acknowledged', async () => {
    await renderToday({ ...COMPLETED_CHECKS, openDefects: [buildDefect()] });

    await pressButton('Start work');
    await fireEvent.press(await screen.findByRole('button', { name: 'Start anyway' }));

    expect(await screen.findByText('On duty')).toBeOnTheScreen();
  });

  it('stays off duty when an open defect is not acknowledged', async () => {
    await renderToday({ ...COMPLETED_CHECKS, openDefects: [buildDefect()] });

    await pressButton('Start work');
    await fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

    expect(await screen.findByText('Off duty')).toBeOnTheScreen();
  });

  it('explains the use of location before the system asks', async () => {
    const { platform } = await renderToday(COMPLETED_CHECKS);
    platform.location.setAccess('undetermined', 'granted');

    await pressButton('Start work');

    expect(await screen.findByText('Record your route')).toBeOnTheScreen();
    expect(await platform.location.getAccess()).toBe('undetermined');
  });

  it('starts without location when the driver declines it', async () => {
    const { platform } = await renderToday(COMPLETED_CHECKS);
    platform.location.setAccess('undetermined');

    await pressButton('Start work');
    await fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));

    expect(await screen.findByText('Location is not set up')).toBeOnTheScreen();
  });
});

describe('after a positive reading', () => {
  it('disables Start work', async () => {
    await renderToday({ rollCalls: [buildRollCall({ alcoholMgL: 0.1 })] });

    expect(screen.getByRole('button', { name: 'Start work' })).toBeDisabled();
  });

  it('says when the block ends', async () => {
    await renderToday({ rollCalls: [buildRollCall({ alcoholMgL: 0.1 })] });

    expect(screen.getByText(/wait until 23 Jan 00:00/)).toBeOnTheScreen();
  });

  it('shows the reading in the checklist', async () => {
    await renderToday({ rollCalls: [buildRollCall({ alcoholMgL: 0.1 })] });

    expect(screen.getByText('05:50 · 0.10 mg/L · M. Tanaka')).toBeOnTheScreen();
  });

  it('says who allowed a re-test', async () => {
    const review = {
      reviewedAt: buildTime('05:55'),
      reviewedByName: 'Mika Tanaka',
      note: 'Mouthwash',
      retestAllowed: true,
    };

    await renderToday({ rollCalls: [buildRollCall({ alcoholMgL: 0.1, review })] });

    expect(screen.getByText(/Mika Tanaka allowed a new roll-call/)).toBeOnTheScreen();
  });
});

describe('at 00:05, after a roll-call at 23:55', () => {
  const options = {
    now: buildTime('00:05'),
    rollCalls: [buildRollCall({ date: '2027-01-21', at: buildTime('23:55', '2027-01-21') })],
  };

  it('says why the roll-call does not count', async () => {
    await renderToday(options);

    expect(screen.getByText(EXPIRED_CHECKS_TITLE)).toBeOnTheScreen();
  });

  it('says so also when the inspection is from today', async () => {
    await renderToday({ ...options, inspections: [buildInspection({ at: buildTime('00:04') })] });

    expect(screen.getByText(EXPIRED_CHECKS_TITLE)).toBeOnTheScreen();
  });
});

describe('after End work', () => {
  const report = buildReport({
    shift: buildShift({ state: 'closed', endedAt: buildTime('17:00'), postRollCallId: 'post-roll-call-id' }),
    events: [buildEvent('start', '06:00'), buildEvent('end', '17:00')],
  });

  it('shows the duty span from the first check', async () => {
    await renderToday({ now: buildTime('17:05'), reports: [report] });

    expect(screen.getByText('11:10')).toBeOnTheScreen();
  });

  it('shows the earliest next start', async () => {
    await renderToday({ now: buildTime('17:05'), reports: [report] });

    expect(screen.getByText('23 Jan 02:00')).toBeOnTheScreen();
  });

  it('does not report a late post-duty roll-call as an expired check', async () => {
    const lateRollCall = buildRollCall({ id: 'post-roll-call-id', type: 'post', at: buildTime('21:00') });

    await renderToday({
      now: buildTime('06:00', '2027-01-23'),
      rollCalls: [lateRollCall],
      reports: [report],
    });

    expect(screen.queryByText(EXPIRED_CHECKS_TITLE)).toBeNull();
  });

  it('does not block a start before the rest is over', async () => {
    await renderToday({ now: buildTime('17:05'), reports: [report] });

    expect(screen.getByRole('button', { name: 'Start work' })).toBeEnabled();
  });
});
