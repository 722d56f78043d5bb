import { act, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../tests/support/renderComponent';
import type { ReceiptRow } from '../../domain/receipt/receipt';
import { buildValueRow } from '../../domain/receipt/receiptRows';
import { ReceiptView } from './ReceiptView';

jest.useFakeTimers();

function renderReceipt(rows: ReceiptRow[]): void {
  renderComponent(<ReceiptView receipt={{ rows }} />);
  // FlashList completes its first render in an animation frame.
  act(() => jest.runAllTimers());
}

test('renders only the first rows of a 1,114-line receipt', () => {
  const rows = Array.from({ length: 1_114 }, (_, index) => buildValueRow(`Item ${index}`, '$1.00'));

  renderReceipt(rows);

  expect(screen.getByLabelText('Item 0: $1.00')).toBeOnTheScreen();
  expect(screen.getAllByText('$1.00').length).toBeLessThan(100);
});

test('names the barcode by its receipt number', () => {
  renderReceipt([{ kind: 'barcode', value: 'A-1042' }]);

  expect(screen.getByRole('img', { name: 'Receipt number A-1042' })).toBeOnTheScreen();
});
