import type { ReactElement, ReactNode } from 'react';
import { EXPIRED_PAIRING_CODE, LOGINS, PAIRING_CODE } from '../fixtures';
import { SAMPLE_BARCODES } from '../sampleBarcodes';

function ValueRow({
  label,
  value,
  children,
}: {
  label: string;
  value: string;
  children?: ReactNode;
}) {
  return (
    <div className="row">
      <dt>{label}</dt>
      <dd>
        <code>{value}</code>
        {children}
      </dd>
    </div>
  );
}

export function LoginsCard({ serverAddress }: { serverAddress: string }): ReactElement {
  return (
    <section>
      <h2>Test logins</h2>
      <dl>
        <ValueRow label="Server address" value={serverAddress} />
        <ValueRow label="Pairing code" value={PAIRING_CODE} />
        <ValueRow label="Expired code" value={EXPIRED_PAIRING_CODE} />
        {LOGINS.map(({ id, name, isManager, pin, username, password }) => (
          <ValueRow key={id} label={`${name}, ${isManager ? 'manager' : 'cashier'}`} value={pin}>
            <p>
              {username} / {password}
            </p>
          </ValueRow>
        ))}
      </dl>
    </section>
  );
}

export function BarcodesCard(): ReactElement {
  return (
    <section>
      <h2>Sample barcodes</h2>
      <p className="hint">Type one on Sell and press Enter, as a handheld scanner does.</p>
      <dl>
        {SAMPLE_BARCODES.map(({ label, code }) => (
          <ValueRow key={code} label={label} value={code} />
        ))}
      </dl>
    </section>
  );
}
