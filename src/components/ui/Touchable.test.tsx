import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../tests/support/renderComponent';
import { Touchable } from './Touchable';

/** Renders controls named "First" and "Second", and returns the names of the performed presses. */
function renderControls(firstRepeatKey?: string, secondRepeatKey?: string): string[] {
  const presses: string[] = [];
  renderComponent(
    <>
      <Touchable
        aria-label="First"
        repeatKey={firstRepeatKey}
        onPress={() => presses.push('First')}
      />
      <Touchable
        aria-label="Second"
        repeatKey={secondRepeatKey}
        onPress={() => presses.push('Second')}
      />
    </>,
  );
  return presses;
}

function tapAt(name: string, timestamp: number, pageX = 100): void {
  fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX, pageY: 100, timestamp } });
}

test.each([
  { timestampMs: 600, pageX: 100, expected: ['First'] },
  { timestampMs: 601, pageX: 100, expected: ['First', 'Second'] },
  { timestampMs: 50, pageX: 124, expected: ['First'] },
  { timestampMs: 50, pageX: 125, expected: ['First', 'Second'] },
])(
  'a tap on another control after $timestampMs ms at x $pageX performs $expected',
  ({ timestampMs, pageX, expected }) => {
    const presses = renderControls();

    tapAt('First', 0);
    tapAt('Second', timestampMs, pageX);

    expect(presses).toEqual(expected);
  },
);

test('a control without a repeatKey acts once on a double tap', () => {
  const presses = renderControls();

  tapAt('First', 0);
  tapAt('First', 150);

  expect(presses).toEqual(['First']);
});

test('a control with a repeatKey counts every tap', () => {
  const presses = renderControls('add a');

  tapAt('First', 0);
  tapAt('First', 150);
  tapAt('First', 300);

  expect(presses).toEqual(['First', 'First', 'First']);
});

test('drops a second tap that has another repeatKey', () => {
  const presses = renderControls('add a', 'add b');

  tapAt('First', 0);
  tapAt('Second', 150);

  expect(presses).toEqual(['First']);
});

test('a dropped tap does not extend the interval', () => {
  const presses = renderControls();

  tapAt('First', 0);
  tapAt('Second', 400);
  tapAt('Second', 800);

  expect(presses).toEqual(['First', 'Second']);
});

test('never drops a press without a position', () => {
  const presses = renderControls();

  tapAt('First', 0);
  fireEvent.press(screen.getByLabelText('Second'), { timeStamp: 50, nativeEvent: {} });

  expect(presses).toEqual(['First', 'Second']);
});
