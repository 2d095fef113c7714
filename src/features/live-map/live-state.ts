import type { DriverMessage, LiveDriver, LiveSnapshot, PositionMessage } from '@/api/generated';
import { getElapsedMs, type Timestamp } from '@/domain/time';

export interface LiveState {
  /** In name order. A driver that did not change keeps its identity. */
  drivers: LiveDriver[];
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
}

const NAME_COLLATOR = new Intl.Collator();

function sortByName(drivers: LiveDriver[]): LiveDriver[] {
  return [...drivers].sort((first, second) => NAME_COLLATOR.compare(first.displayName, second.displayName));
}

export function createLiveState({ drivers, serverTime }: LiveSnapshot, receivedAt: Timestamp): LiveState {
  return { drivers: sortByName(drivers), clockOffsetMs: getElapsedMs(receivedAt, serverTime) };
}

export function applyLiveMessage(state: LiveState, message: PositionMessage | DriverMessage): LiveState {
  if (message.type === 'position') {
    const { position } = message;
    const drivers = state.drivers.map((driver) =>
      driver.shift?.id === position.shiftId ? { ...driver, position } : driver,
    );
    return { ...state, drivers };
  }
  const otherDrivers = state.drivers.filter(({ driverId }) => driverId !== message.driverId);
  return { ...state, drivers: message.driver ? sortByName([...otherDrivers, message.driver]) : otherDrivers };
}
