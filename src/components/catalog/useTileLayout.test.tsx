import { screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { renderComponent } from '../../../tests/support/renderComponent';
import { useTileLayout } from './useTileLayout';

function ColumnCount() {
  return <Text>{useTileLayout().columnCount}</Text>;
}

test.each([
  { fontScale: 1, expected: '3' },
  { fontScale: 1.3, expected: '2' },
])(
  'a small phone has $expected columns at a text scale of $fontScale',
  ({ fontScale, expected }) => {
    Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });

    renderComponent(<ColumnCount />);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
