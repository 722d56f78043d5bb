/** The narrowest label column that is still readable beside a value. */
const MIN_LABEL_COLUMN_COUNT = 8;

/** Wraps `text` at spaces into lines. A word longer than `columnCount` is split. */
export function wrapText(text: string, columnCount: number): string[] {
  const lines: string[] = [];
  let remainder = text.replace(/ +/g, ' ').trim();
  while (remainder.length > columnCount) {
    const spaceIndex = remainder.slice(0, columnCount + 1).lastIndexOf(' ');
    const breakIndex = spaceIndex > 0 ? spaceIndex : columnCount;
    lines.push(remainder.slice(0, breakIndex));
    remainder = remainder.slice(breakIndex).trimStart();
  }
  return [...lines, remainder];
}

/**
 * Right-aligns `value` on the first line and wraps `label` beside it. A value that leaves too few
 * columns for the label goes below it.
 */
export function layOutColumns(label: string, value: string, columnCount: number): string[] {
  const valueLines = wrapText(value, columnCount);
  const [valueLine = ''] = valueLines;
  const labelColumnCount = columnCount - valueLine.length - 1;
  if (valueLines.length > 1 || labelColumnCount < MIN_LABEL_COLUMN_COUNT) {
    return [...wrapText(label, columnCount), ...valueLines.map(line => line.padStart(columnCount))];
  }
  const [firstLine = '', ...otherLines] = wrapText(label, labelColumnCount);
  return [`${firstLine.padEnd(labelColumnCount)} ${valueLine}`, ...otherLines];
}
