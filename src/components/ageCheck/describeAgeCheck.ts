import type { AgeCheck } from '../../domain/cart/ageCheck';
import { truncateText } from '../../utils/truncateText';

/** The heading of an age check. The message names the first item and counts the others. */
export function describeAgeCheck({ age, lines }: AgeCheck): { title: string; message: string } {
  const [firstName = '', ...otherNames] = new Set(lines.map(line => line.nameSnapshot));
  const others = otherNames.length > 0 ? ` and ${otherNames.length} more` : '';
  return { title: `Check ID: ${age} or older`, message: `${truncateText(firstName)}${others}` };
}
