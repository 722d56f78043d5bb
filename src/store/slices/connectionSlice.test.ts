import {
  connectionReducer,
  healthCheckMissed,
  offlineTimerElapsed,
  serverResponded,
} from './connectionSlice';

const RESPONDED = serverResponded('2027-01-04T14:41:00.000Z');

function getValueAfter(...actions) {
  return actions.reduce(connectionReducer, undefined).value;
}

test('stays online after one missed health check', () => {
  expect(getValueAfter(RESPONDED, healthCheckMissed())).toBe('online');
});

test('is reconnecting after two missed health checks', () => {
  expect(getValueAfter(RESPONDED, healthCheckMissed(), healthCheckMissed())).toBe('reconnecting');
});

test('stays offline through further missed health checks', () => {
  expect(getValueAfter(offlineTimerElapsed(), healthCheckMissed(), healthCheckMissed())).toBe(
    'offline',
  );
});

test('is online again after one response', () => {
  expect(getValueAfter(offlineTimerElapsed(), RESPONDED)).toBe('online');
});
