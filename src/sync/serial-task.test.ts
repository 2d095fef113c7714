import { setImmediate } from 'node:timers/promises';

import { createSerialTask } from './serial-task';

it('merges the calls made during a run into one later run', async () => {
  const log: string[] = [];
  const { run } = createSerialTask(async () => {
    log.push('start');
    await setImmediate();
    log.push('end');
  }, jest.fn());

  void run();
  await Promise.resolve();
  await Promise.all([run(), run(), run()]);

  expect(log).toEqual(['start', 'end', 'start', 'end']);
});

it('passes the error of each failed run to the handler', async () => {
  const error = new Error('The task failed');
  const handleError = jest.fn();
  const { run } = createSerialTask(() => Promise.reject(error), handleError);

  await run();
  await run();

  expect(handleError.mock.calls).toEqual([[error], [error]]);
});
