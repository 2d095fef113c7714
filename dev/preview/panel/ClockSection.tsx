import { HOUR_MS, MINUTE_MS, SECOND_MS, toTimestamp } from '@/domain/time';
import { useNow } from '@/platform/use-now';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';

import type { FakeClock } from '../../stand-ins/fake-clock';

const CLOCK_STEPS = [
  { label: '+5 min', durationMs: 5 * MINUTE_MS },
  { label: '+30 min', durationMs: 30 * MINUTE_MS },
  { label: '+3 h', durationMs: 3 * HOUR_MS },
];

export function ClockSection({ clock }: { clock: FakeClock }): ReactNode {
  const now = useNow(SECOND_MS);
  return (
    <section>
      <h2>
        Clock <time>{DateTime.fromISO(now).toFormat('d LLL HH:mm:ss ZZZZ', { locale: 'en' })}</time>
      </h2>
      {CLOCK_STEPS.map(({ label, durationMs }) => (
        <button key={label} onClick={() => clock.advanceTime(durationMs)}>
          {label}
        </button>
      ))}
      <button onClick={() => clock.setTime(toTimestamp(Date.now()))}>Reset</button>
    </section>
  );
}
