import { act, renderHook, waitFor } from '@testing-library/react-native';

import { recordEvent } from '@/commands/record-event';
import { selectVehicle } from '@/commands/select-vehicle';
import { buildReport, SHIFT_ID, VEHICLE_ID } from '@testing/factories';
import { createTestServices } from '@testing/services';

import { ServicesProvider } from './ServicesProvider';
import { useReport } from './use-report';

const REPORT = buildReport();

function renderUseReport(services) {
  return renderHook(() => useReport(SHIFT_ID), {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
}

it('gives a local report without a request', async () => {
  const { services, http } = await createTestServices({ reports: [REPORT] });

  const { result } = await renderUseReport(services);

  expect(result.current).toMatchObject({ report: REPORT, isLocal: true, isSynced: true });
  expect(http.listRequests()).toEqual([]);
});

it('shows a tap as not yet synced', async () => {
  const { services } = await createTestServices({ reports: [REPORT] });
  const { result } = await renderUseReport(services);

  await act(() => recordEvent(services, 'breakStart'));

  expect(result.current).toMatchObject({ report: { shift: { state: 'onBreak' } }, isSynced: false });
});

it('does not render again after an unrelated write', async () => {
  const { services } = await createTestServices({ reports: [REPORT] });
  const { result } = await renderUseReport(services);
  const firstResult = result.current;

  await act(() => selectVehicle(services, VEHICLE_ID));

  expect(result.current).toBe(firstResult);
});

it('fetches a report that is not on the phone', async () => {
  const { services, http } = await createTestServices();
  http.stub(`GET /reports/${SHIFT_ID}`, REPORT);

  const { result } = await renderUseReport(services);

  await waitFor(() => expect(result.current).toMatchObject({ report: REPORT, isLocal: false }));
});
