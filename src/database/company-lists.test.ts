import { buildVehicle } from '@testing/factories';
import { createTestServices } from '@testing/services';

import { findSelectedVehicle } from './company-lists';

it("selects the company's only active vehicle by default", async () => {
  const vehicles = [buildVehicle({ id: 'archived', archived: true }), buildVehicle()];
  const { db } = await createTestServices({ vehicles, selectedVehicleId: null });

  expect(findSelectedVehicle(db)).toEqual(buildVehicle());
});

it('selects none of several vehicles by default', async () => {
  const vehicles = [buildVehicle({ id: 'other' }), buildVehicle()];
  const { db } = await createTestServices({ vehicles, selectedVehicleId: null });

  expect(findSelectedVehicle(db)).toBeNull();
});
