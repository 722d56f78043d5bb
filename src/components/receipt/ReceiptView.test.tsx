import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../tests/support/renderComponent';
import { buildValueRow } from '../../domain/receiptRows';
import { ReceiptView } from './ReceiptView';

test('renders only the first rows of a 1,114-line receipt', async () => {
  const rows = Array.from({ length: 1_114 }, (_, index) => buildValueRow(`Item ${index}`, '$1.00'));

  renderComponent(<ReceiptView receipt={{ rows }} />);

  expect(await screen.findByLabelText('Item 0: $1.00')).toBeOnTheScreen();
  expect(screen.getAllByText('$1.00').length).toBeLessThan(100);
});
