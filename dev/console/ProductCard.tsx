import { useState, type ReactElement, type SubmitEvent } from 'react';
import type { Product } from '../../src/domain/catalog/product';
import type { SendCommand } from './protocol';

interface NumberFormProps {
  label: string;
  savedValue: string;
  step: number;
  min?: number;
  onSave(value: number): void;
}

function NumberForm({ label, savedValue, step, min, onSave }: NumberFormProps) {
  function handleSubmit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    onSave(Number(new FormData(event.currentTarget).get('value')));
  }

  return (
    <form onSubmit={handleSubmit}>
      <label>
        {label}
        <input
          key={savedValue}
          name="value"
          type="number"
          required
          step={step}
          min={min}
          defaultValue={savedValue}
        />
      </label>
      <button>Save {label.toLowerCase()}</button>
    </form>
  );
}

interface ProductCardProps {
  products: Product[];
  query: string;
  onChangeQuery(query: string): void;
  sendCommand: SendCommand;
}

export function ProductCard({
  products,
  query,
  onChangeQuery,
  sendCommand,
}: ProductCardProps): ReactElement {
  const [selectedId, setSelectedId] = useState('');
  const product = products.find(({ id }) => id === selectedId) ?? products[0];

  function saveChanges({ id, name }: Product, changes: Partial<Product>): void {
    sendCommand({ type: 'update_product', productId: id, changes }, `${name} is updated`);
  }

  return (
    <section>
      <h2>Price and stock</h2>
      <label>
        Filter by name
        <input type="search" value={query} onChange={event => onChangeQuery(event.target.value)} />
      </label>
      {product ? (
        <>
          <label>
            Product
            <select value={product.id} onChange={event => setSelectedId(event.target.value)}>
              {products.map(({ id, name }) => (
                <option key={id} value={id}>
                  {name}
                </option>
              ))}
            </select>
          </label>
          <div className="buttons" key={product.id}>
            <NumberForm
              label="Price"
              savedValue={(product.price / 100).toFixed(2)}
              step={0.01}
              min={0}
              onSave={price => saveChanges(product, { price: Math.round(price * 100) })}
            />
            <NumberForm
              label="Stock"
              savedValue={String(product.stockQty)}
              step={1}
              onSave={stockQty => saveChanges(product, { stockQty })}
            />
          </div>
        </>
      ) : (
        <p className="hint">No product has that name. Try fewer letters.</p>
      )}
    </section>
  );
}
