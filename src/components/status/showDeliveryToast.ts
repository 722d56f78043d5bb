import { isDelivered, type Delivery } from '../../domain/receipt/delivery';
import { showToast } from '../ui/showToast';
import { formatDeliveryTitle } from './printFailureText';

/** Reports a delivered document. A failure needs a notice, which stays. */
export function showDeliveryToast(subject: string, delivery: Delivery): void {
  if (isDelivered(delivery)) {
    showToast({
      tone: delivery === 'confirmed' ? 'success' : 'info',
      message: formatDeliveryTitle(subject, delivery),
    });
  }
}
