import { screen, userEvent } from '@testing-library/react-native';

import type { RollCall } from '@/domain/roll-call';
import { buildRollCall, buildTime } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { buildPage, buildReview, CONFIRMATION } from '@testing/report-factories';
import { pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { RollCallListScreen } from './RollCallListScreen';

const POSITIVE_ROLL_CALL = buildRollCall({ alcoholMgL: 0.1 });
const FILTER = { startDate: '2027-01-01', endDate: '2027-01-31' };
const REVIEW_ROUTE = `POST /roll-calls/${POSITIVE_ROLL_CALL.id}/review` as const;

async function renderRollCalls(rollCalls: RollCall[], rollCallId?: string) {
  const { services, http } = await createTestServices({
    now: buildTime('12:00'),
    member: { role: 'manager' },
  });
  http.stub('GET /roll-calls', buildPage(rollCalls));
  http.stub('POST /roll-calls/confirm', ({ body }) =>
    rollCalls.filter(({ id }) => body.rollCallIds.includes(id)),
  );
  http.stub(REVIEW_ROUTE, ({ body }) => ({ ...POSITIVE_ROLL_CALL, review: buildReview(body) }));
  for (const rollCall of rollCalls) http.stub(`GET /roll-calls/${rollCall.id}`, rollCall);
  const { requestedRoutes } = await renderScreen(
    <RollCallListScreen route={{ params: { filter: FILTER, rollCallId } }} />,
    { services },
  );
  await screen.findAllByText(/Ken Sato|No roll-calls found/);
  return { http, requestedRoutes };
}

async function chooseRetest() {
  await pressButton(/Ken Sato/);
  await pressButton('Review');
  await userEvent.press(screen.getByRole('radio', { name: 'Allow a re-test' }));
}

it('lists a roll-call that has no shift', async () => {
  await renderRollCalls([POSITIVE_ROLL_CALL]);

  expect(await screen.findByText('Pre-duty · 05:50 · not started')).toBeOnTheScreen();
});

it('opens the roll-call that the route names', async () => {
  await renderRollCalls([POSITIVE_ROLL_CALL], POSITIVE_ROLL_CALL.id);

  expect(await screen.findByRole('button', { name: 'Review' })).toBeOnTheScreen();
});

it('opens the export screen with the register selected', async () => {
  const { requestedRoutes } = await renderRollCalls([]);

  await pressButton('Export register');

  expect(requestedRoutes).toEqual([
    {
      name: 'Export',
      params: { format: 'rollCallRegister', filter: FILTER },
    },
  ]);
});

describe('review', () => {
  it('allows a re-test with a reason', async () => {
    const { http } = await renderRollCalls([POSITIVE_ROLL_CALL]);
    await chooseRetest();

    await userEvent.paste(screen.getByLabelText('Reason for the re-test'), 'Mouthwash');
    await pressButton('Save review');

    await screen.findByText('Re-test allowed');
    expect(http.listRequests(REVIEW_ROUTE)).toMatchObject([
      { body: { retestAllowed: true, note: 'Mouthwash' } },
    ]);
  });

  it('refuses a re-test without a reason', async () => {
    await renderRollCalls([POSITIVE_ROLL_CALL]);
    await chooseRetest();

    await pressButton('Save review');

    expect(await screen.findByText('Enter the reason for the re-test.')).toBeOnTheScreen();
  });

  it('keeps the reason when the server refuses the re-test', async () => {
    const { http } = await renderRollCalls([POSITIVE_ROLL_CALL]);
    http.stubError(REVIEW_ROUTE, 403, 'self_retest_forbidden');
    await chooseRetest();

    await userEvent.paste(screen.getByLabelText('Reason for the re-test'), 'Mouthwash');
    await pressButton('Save review');

    expect(await screen.findByText(/another manager/i)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Mouthwash')).toBeOnTheScreen();
  });

  it('needs no decision for a flag that does not block work', async () => {
    const { http } = await renderRollCalls([{ ...POSITIVE_ROLL_CALL, alcoholMgL: 0, sleepOk: false }]);

    await pressButton(/Ken Sato/);
    await pressButton('Review');
    await pressButton('Save review');

    await screen.findByText('Review saved');
    expect(http.listRequests(REVIEW_ROUTE)).toMatchObject([{ body: { retestAllowed: false, note: null } }]);
  });

  it('still offers a re-test after the driver was kept blocked', async () => {
    await renderRollCalls([{ ...POSITIVE_ROLL_CALL, review: buildReview() }]);

    await pressButton(/Ken Sato/);

    expect(screen.getByRole('button', { name: 'Allow a re-test' })).toBeOnTheScreen();
  });
});

describe('confirmation', () => {
  it('confirms one roll-call', async () => {
    const rollCall = buildRollCall();
    const { http } = await renderRollCalls([rollCall]);

    await pressButton(/Ken Sato/);
    await pressButton('Confirm');

    await screen.findByText('Roll-call confirmed');
    expect(http.listRequests('POST /roll-calls/confirm')).toMatchObject([
      { body: { rollCallIds: [rollCall.id] } },
    ]);
  });

  it('names the consequence beside the button', async () => {
    await renderRollCalls([buildRollCall()]);

    await pressButton(/Ken Sato/);

    expect(screen.getByText(/It cannot be undone/)).toBeOnTheScreen();
  });

  it("confirms a day's roll-calls, except those that are confirmed or await a review", async () => {
    const unconfirmed = [buildRollCall(), buildRollCall({ type: 'post' })];
    const { http } = await renderRollCalls([
      ...unconfirmed,
      POSITIVE_ROLL_CALL,
      buildRollCall({ confirmation: CONFIRMATION }),
      buildRollCall({ date: '2027-01-21' }),
    ]);

    await pressButton('Confirm 2 roll-calls');
    await pressButton('Confirm');

    await screen.findByText('2 roll-calls confirmed');
    expect(http.listRequests('POST /roll-calls/confirm')).toMatchObject([
      { body: { rollCallIds: unconfirmed.map(({ id }) => id) } },
    ]);
  });

  it("includes the day's roll-calls on pages that the list has not loaded", async () => {
    const rollCalls = Array.from({ length: 60 }, () => buildRollCall());
    const { services, http } = await createTestServices({ member: { role: 'manager' } });
    http.stub('GET /roll-calls', ({ query }) => {
      if (query.limit) return buildPage(rollCalls);
      return query.cursor ? new Promise(() => {}) : buildPage(rollCalls.slice(0, 2), 'second');
    });
    await renderScreen(<RollCallListScreen route={{ params: { filter: FILTER } }} />, { services });

    await userEvent.press(await screen.findByRole('button', { name: 'Confirm the day' }));

    expect(await screen.findByText('Confirm 60 roll-calls of Fri, 22 Jan?')).toBeOnTheScreen();
  });
});
