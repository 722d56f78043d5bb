import type { ReactElement } from 'react';
import {
  PRINTER_FAULT_LABELS,
  serverFaultNameSchema,
  type ConsoleState,
  type SendCommand,
} from './protocol';

interface CardProps {
  state: ConsoleState;
  sendCommand: SendCommand;
}

const DEVICE_TITLES = { server: 'Admin server', printer: 'Printer' };

function DeviceHeader({
  device,
  state,
  sendCommand,
}: CardProps & { device: 'server' | 'printer' }) {
  const { address, isOn } = state[device];
  return (
    <div className="row">
      <div>
        <h2>{DEVICE_TITLES[device]}</h2>
        <p className="hint">{address}</p>
      </div>
      <button
        role="switch"
        aria-label={DEVICE_TITLES[device]}
        aria-checked={isOn}
        onClick={() => sendCommand({ type: 'set_power', device, isOn: !isOn })}
      >
        {isOn ? 'On' : 'Off'}
      </button>
    </div>
  );
}

export function ServerCard({ state, sendCommand }: CardProps): ReactElement {
  return (
    <section>
      <DeviceHeader device="server" state={state} sendCommand={sendCommand} />
      <h3>Faults, one at a time</h3>
      <div className="buttons">
        {serverFaultNameSchema.options.map(fault => {
          const isActive = state.server.fault === fault;
          return (
            <button
              key={fault}
              aria-pressed={isActive}
              onClick={() =>
                sendCommand({ type: 'set_server_fault', fault: isActive ? null : fault })
              }
            >
              {fault}
            </button>
          );
        })}
      </div>
      <h3>Access</h3>
      <div className="buttons">
        <button
          onClick={() => sendCommand({ type: 'expire_sessions' }, 'Every sign-in has expired')}
        >
          Expire sign-ins
        </button>
        <button onClick={() => sendCommand({ type: 'revoke_devices' }, 'Every device is revoked')}>
          Revoke devices
        </button>
      </div>
      <h3>Sample data</h3>
      <div className="buttons">
        <button
          onClick={() =>
            sendCommand({ type: 'seed_open_shifts' }, 'Every open shift has a day of sales')
          }
        >
          Fill the open shift
        </button>
      </div>
    </section>
  );
}

export function PrinterCard({ state, sendCommand }: CardProps): ReactElement {
  return (
    <section>
      <DeviceHeader device="printer" state={state} sendCommand={sendCommand} />
      <h3>Faults</h3>
      <div className="buttons">
        {Object.entries(PRINTER_FAULT_LABELS).map(([fault, label]) => {
          const isActive = state.printer.faults.includes(fault);
          return (
            <button
              key={fault}
              aria-pressed={isActive}
              onClick={() => sendCommand({ type: 'set_printer_fault', fault, isActive: !isActive })}
            >
              {label}
            </button>
          );
        })}
      </div>
    </section>
  );
}
