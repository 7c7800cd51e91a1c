import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundScheduler } from '../backgroundScheduler';
import { flushPromises } from './support';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const reportError = jest.fn();
const task = jest.fn(async () => {});

function registerTask() {
  createBackgroundScheduler(reportError).registerPeriodicTask(task);
  const [options, emitFetch, emitTimeout] =
    BackgroundFetch.configure.mock.lastCall;
  const [emitHeadlessEvent] =
    BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { options, emitFetch, emitTimeout, emitHeadlessEvent };
}

afterEach(() => jest.clearAllMocks());

test('the task repeats every 15 minutes, also after termination and a reboot', () => {
  expect(registerTask().options).toEqual({
    minimumFetchInterval: 15,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('a headless event runs the task', async () => {
  await registerTask().emitHeadlessEvent({ taskId: 'fetch-1', timeout: false });

  expect(task).toHaveBeenCalledTimes(1);
});

test('an event stays unfinished while the task runs', async () => {
  task.mockReturnValueOnce(new Promise(() => {}));

  registerTask().emitFetch('fetch-1');
  await flushPromises();

  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
});

test('an event is finished when the task fails', async () => {
  task.mockRejectedValueOnce(new Error('Task failed'));

  await registerTask().emitFetch('fetch-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});

test('a timeout finishes the event', () => {
  registerTask().emitTimeout('fetch-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});

test('a headless timeout does not run the task again', async () => {
  await registerTask().emitHeadlessEvent({ taskId: 'fetch-1', timeout: true });

  expect(task).not.toHaveBeenCalled();
});

test('disabled Background App Refresh is not reported as an error', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('1'));

  registerTask();
  await flushPromises();

  expect(reportError).not.toHaveBeenCalled();
});
