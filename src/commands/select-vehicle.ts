import { updateUserState } from '@/database/users';

import { type CommandServices, getCommandContext } from './command-context';

export function selectVehicle(services: CommandServices, vehicleId: string): void {
  const { db } = getCommandContext(services);
  db.write(() => updateUserState(db, { selectedVehicleId: vehicleId }));
}
