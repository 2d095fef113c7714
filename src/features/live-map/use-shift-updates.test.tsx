import { act } from '@testing-library/react-native';

import type { LiveMessage } from '@/api/generated';
import type { Role } from '@/domain/company';
import { buildTime, DRIVER_ID, SHIFT_ID } from '@testing/factories';
import { buildLivePosition, mockWebSockets } from '@testing/live-updates';
import { renderScreen } from '@testing/render-screen';
import { createTestServices } from '@testing/services';

import { useShiftUpdates } from './use-shift-updates';

function ShiftObserver({ onChange }: { onChange: () => void }) {
  useShiftUpdates(SHIFT_ID, onChange);
  return null;
}

async function renderObserver(role: Role) {
  const { services } = await createTestServices({ member: { role } });
  const sockets = mockWebSockets(services.transport);
  const onChange = jest.fn();
  await renderScreen(<ShiftObserver onChange={onChange} />, { services });
  return { sockets, onChange };
}

it.each<[string, number, LiveMessage]>([
  ['a tap', 1, { type: 'driver', driverId: DRIVER_ID, shiftId: SHIFT_ID, driver: null }],
  ['a position', 1, { type: 'position', position: buildLivePosition() }],
  ['a reconnection', 1, { type: 'snapshot', snapshot: { serverTime: buildTime('09:41'), drivers: [] } }],
  ["another shift's tap", 0, { type: 'driver', driverId: 'aya', shiftId: 'other-shift', driver: null }],
  ['a heartbeat', 0, { type: 'heartbeat' }],
])('reports %s as %i changes', async (_, changeCount, message) => {
  const { sockets, onChange } = await renderObserver('manager');

  await act(() => sockets[0]?.deliverMessage(message));

  expect(onChange).toHaveBeenCalledTimes(changeCount);
});

it('opens no socket for a driver', async () => {
  const { sockets } = await renderObserver('driver');

  expect(sockets).toEqual([]);
});
