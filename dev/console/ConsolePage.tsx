import { useState, type ReactElement } from 'react';
import logoUrl from '../../assets/logo.svg';
import { STORE_PROFILE } from '../fixtures';
import './console.css';
import { PrinterCard, ServerCard } from './DeviceCards';
import { ProductCard } from './ProductCard';
import { ReceiptsCard } from './ReceiptsCard';
import { BarcodesCard, LoginsCard } from './ReferenceCards';
import { useConsole } from './useConsole';

export function ConsolePage(): ReactElement {
  const [productQuery, setProductQuery] = useState('');
  const { state, notice, sendCommand } = useConsole(productQuery);

  return (
    <>
      <header>
        <img src={logoUrl} alt="" width={48} height={48} />
        <div>
          <h1>Tillway dev console</h1>
          <p>The fake server and printer of {STORE_PROFILE.name}</p>
        </div>
        <a href="/" target="_blank">
          Open the app
        </a>
      </header>
      {state && (
        <main>
          <div className="column">
            <LoginsCard serverAddress={state.server.address} />
            <BarcodesCard />
          </div>
          <div className="column">
            <ServerCard state={state} sendCommand={sendCommand} />
            <ProductCard
              products={state.products}
              query={productQuery}
              onChangeQuery={setProductQuery}
              sendCommand={sendCommand}
            />
          </div>
          <div className="column">
            <PrinterCard state={state} sendCommand={sendCommand} />
            <ReceiptsCard state={state} />
          </div>
        </main>
      )}
      <p className="notice" role={notice?.role ?? 'status'}>
        {notice?.text}
      </p>
    </>
  );
}
