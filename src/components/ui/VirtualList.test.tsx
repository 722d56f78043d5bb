import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from './VirtualList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 250 } } };

// FlashList updates its state in an animation frame, which a real timer would run outside act().
jest.useFakeTimers();

function createList(rowCount: number, onCommitLayoutEffect?: () => void) {
  return (
    <VirtualList
      data={Array.from({ length: rowCount }, (_, index) => `Row ${index}`)}
      renderItem={({ item }) => <Text>{item}</Text>}
      onCommitLayoutEffect={onCommitLayoutEffect}
    />
  );
}

/** Returns the handler to which the platform reports the size of the row with `text`. */
function getLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) {
    element = element.parent;
  }
  return element.props.onLayout;
}

test('a layout event of a row that has left the data is ignored', async () => {
  render(createList(8));
  const reportLayout = getLayoutHandler('Row 7');
  screen.rerender(createList(2));

  await act(async () => reportLayout(LAYOUT_EVENT));

  expect(screen.getAllByText(/^Row/)).toHaveLength(2);
});

test('a row that changes its size makes the list lay out again', async () => {
  const onCommitLayoutEffect = jest.fn();
  render(createList(8, onCommitLayoutEffect));
  onCommitLayoutEffect.mockClear();

  await act(async () => getLayoutHandler('Row 1')(LAYOUT_EVENT));

  expect(onCommitLayoutEffect).toHaveBeenCalled();
});
