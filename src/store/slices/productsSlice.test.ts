import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { buildProduct } from '../../../tests/support/builders';
import type { Product } from '../../domain/catalog/product';
import {
  productsChanged,
  productsReducer,
  selectCategories,
  selectProductById,
  selectShards,
  stockChanged,
} from './productsSlice';

const reducer = combineReducers({ products: productsReducer });

function setProducts(...products: Partial<Product>[]): UnknownAction {
  return productsChanged({ products: products.map(buildProduct), removedIds: [] });
}

test('applies a stock change with a higher revision', () => {
  const state = reducer(undefined, setProducts({ revision: 5 }));

  const nextState = reducer(state, stockChanged({ productId: 'a', stockQty: 7, revision: 6 }));

  expect(selectProductById(nextState, 'a')).toMatchObject({ stockQty: 7, revision: 6 });
});

test.each([4, 5])('ignores a stock change with revision %d at revision 5', revision => {
  const state = reducer(undefined, setProducts({ revision: 5 }));

  expect(reducer(state, stockChanged({ productId: 'a', stockQty: 7, revision }))).toBe(state);
});

test('replaces one shard for a stock change', () => {
  const state = reducer(undefined, setProducts({ id: 'a' }, { id: 'b' }, { id: 'c' }));

  const nextState = reducer(state, stockChanged({ productId: 'a', stockQty: 7, revision: 2 }));

  expect(
    selectShards(nextState).filter(shard => !selectShards(state).includes(shard)),
  ).toHaveLength(1);
});

test('keeps the state when a page repeats its products', () => {
  const state = reducer(undefined, setProducts({ barcode: ['1'] }));

  expect(reducer(state, setProducts({ barcode: ['1'] }))).toBe(state);
});

test('finds no product under the name of an Object property', () => {
  expect(selectProductById(reducer(undefined, setProducts({})), 'constructor')).toBeUndefined();
});

test('lists the categories of active products by name', () => {
  const state = reducer(
    undefined,
    setProducts(
      { id: 'a', category: 'Fruit' },
      { id: 'b', category: 'épicerie' },
      { id: 'c', category: 'Seasonal', active: false },
      { id: 'd' },
    ),
  );

  expect(selectCategories(state)).toEqual(['épicerie', 'Fruit']);
});

test('drops a category when its last product leaves', () => {
  const state = reducer(undefined, setProducts({ category: 'Fruit' }));

  expect(selectCategories(reducer(state, setProducts({ category: 'Tea' })))).toEqual(['Tea']);
});

test('keeps the identity of the category list through a price change', () => {
  const state = reducer(undefined, setProducts({ category: 'Fruit' }));
  const categories = selectCategories(state);

  const nextState = reducer(state, setProducts({ category: 'Fruit', price: 1 }));

  expect(selectCategories(nextState)).toBe(categories);
});
