import type { LiveDriver, LiveMessage, LivePositionResponse } from '@/api/generated';
import type { Transport } from '@/platform/transport';

import { buildTime, DRIVER_ID, SHIFT_ID } from './factories';

export function buildLivePosition(overrides: Partial<LivePositionResponse> = {}): LivePositionResponse {
  return {
    driverId: DRIVER_ID,
    shiftId: SHIFT_ID,
    lat: 35.58,
    lon: 139.74,
    at: buildTime('09:41'),
    status: 'onDuty',
    distanceKm: 86.4,
    ...overrides,
  };
}

/** Builds a driver on duty. With another `driverId`, the shift's id is `shift-<driverId>`. */
export function buildLiveDriver({
  driverId = DRIVER_ID,
  ...overrides
}: Partial<LiveDriver> = {}): LiveDriver {
  const shiftId = driverId === DRIVER_ID ? SHIFT_ID : `shift-${driverId}`;
  return {
    driverId,
    displayName: 'Ken Sato',
    status: 'onDuty',
    shift: {
      id: shiftId,
      vehiclePlate: '品川 100 あ 12-34',
      startedAt: buildTime('06:00'),
      workEndedAt: null,
    },
    lastEvent: { type: 'arriveDelivery', at: buildTime('09:41') },
    position: buildLivePosition({ driverId, shiftId }),
    blockingRollCall: null,
    ...overrides,
  };
}

class FakeWebSocket {
  readonly OPEN = 1;
  readonly readyState = this.OPEN;
  send = jest.fn();
  close = jest.fn();
  onopen: (() => Promise<void>) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {}

  deliverMessage(message: LiveMessage) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

/** Returns the sockets that the app opens from now on, in order. */
export function mockWebSockets(transport: Transport) {
  const sockets: FakeWebSocket[] = [];
  jest.spyOn(transport, 'openWebSocket').mockImplementation((url) => {
    const socket = new FakeWebSocket(url);
    sockets.push(socket);
    return socket as unknown as WebSocket;
  });
  return sockets;
}
