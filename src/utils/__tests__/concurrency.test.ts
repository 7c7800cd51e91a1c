import { coalesceCalls, createMutex } from '../concurrency';

function createBlockedTask() {
  let finishTask = () => {};
  const completion = new Promise<void>(resolve => {
    finishTask = resolve;
  });
  return { task: jest.fn(() => completion), finishTask };
}

describe('createMutex', () => {
  it('does not start a task while an earlier one runs', async () => {
    const mutex = createMutex();
    const laterTask = jest.fn(async () => {});

    mutex.runExclusive(createBlockedTask().task);
    mutex.runExclusive(laterTask);
    await Promise.resolve();

    expect(laterTask).not.toHaveBeenCalled();
  });

  it('runs a task after an earlier one has failed', async () => {
    const mutex = createMutex();
    const laterTask = jest.fn(async () => {});

    mutex.runExclusive(() => Promise.reject(new Error('Task failed')));
    await mutex.runExclusive(laterTask);

    expect(laterTask).toHaveBeenCalledTimes(1);
  });
});

describe('coalesceCalls', () => {
  it('shares one further run among the calls made during a run', async () => {
    const { task, finishTask } = createBlockedTask();
    const requestRun = coalesceCalls(task);
    requestRun();
    await Promise.resolve();

    const laterRuns = [requestRun(), requestRun(), requestRun()];
    finishTask();
    await Promise.all(laterRuns);

    expect(task).toHaveBeenCalledTimes(2);
  });
});
