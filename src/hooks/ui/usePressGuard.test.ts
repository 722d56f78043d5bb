import { renderHook } from '@testing-library/react-native';
import { usePressGuard } from './usePressGuard';

function renderGuard() {
  const onPress = jest.fn();
  const { result, rerender } = renderHook((key: string) => usePressGuard(onPress, key), {
    initialProps: 'first',
  });
  return { onPress, press: () => result.current(), setGuardKey: rerender };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('ignores a press in the first 400 ms', () => {
  const { onPress, press } = renderGuard();
  jest.advanceTimersByTime(399);

  press();

  expect(onPress).not.toHaveBeenCalled();
});

test('accepts only the first press of a double tap', () => {
  const { onPress, press } = renderGuard();
  jest.advanceTimersByTime(400);

  press();
  jest.advanceTimersByTime(150);
  press();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores a press just after guardKey changes', () => {
  const { onPress, press, setGuardKey } = renderGuard();
  jest.advanceTimersByTime(400);

  setGuardKey('second');
  press();

  expect(onPress).not.toHaveBeenCalled();
});
