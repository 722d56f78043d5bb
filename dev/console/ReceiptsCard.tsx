import type { ReactElement } from 'react';
import type { PrintedLine } from '../printer/escPosDecoder';
import type { ConsoleState } from './protocol';

function ReceiptLine({ line }: { line: PrintedLine }) {
  if (line.kind === 'barcode') {
    return <p className="barcode">{line.value}</p>;
  }

  return (
    <p data-align={line.align} data-bold={line.isBold}>
      <span data-wide={line.widthScale > 1} data-tall={line.heightScale > 1}>
        {line.text}
      </span>
    </p>
  );
}

export function ReceiptsCard({ state }: { state: ConsoleState }): ReactElement {
  const { receipts, receiptCount, drawerPulseCount } = state;
  return (
    <section>
      <div className="row">
        <h2>Receipts</h2>
        <p className="hint">
          Printed <code>{receiptCount}</code> · Drawer pulses <code>{drawerPulseCount}</code>
        </p>
      </div>
      <div className="receipts" tabIndex={0}>
        {receipts.length === 0 && <p>Complete a sale in the app, and its receipt appears here.</p>}
        {receipts.map(({ lines }, receiptIndex) => (
          <article className="receipt" key={receiptCount - receiptIndex}>
            {lines.map((line, lineIndex) => (
              <ReceiptLine key={lineIndex} line={line} />
            ))}
          </article>
        ))}
      </div>
    </section>
  );
}
