import { catalogPageSchema, type CatalogPage } from '../../../src/api/schemas/catalog';
import type { Product } from '../../../src/domain/catalog/product';
import type { PricingRule } from '../../../src/domain/pricing/pricingRule';
import type { Feature } from '../../../src/domain/setup/storeProfile';
import { requirePrecondition } from '../rule';
import type { HttpClient } from './httpClient';
import { readBody } from './responses';

/** Reads every page after `cursor`, and returns the last one with the products of all. */
export async function readCatalog(client: HttpClient, cursor?: string): Promise<CatalogPage> {
  const query = cursor === undefined ? '' : `?${new URLSearchParams({ cursor })}`;
  const page = readBody(await client.sendRequest('GET', `/catalog${query}`), catalogPageSchema);
  if (!page.hasMore) {
    return page;
  }
  if (page.cursor === cursor) {
    throw new Error(`A page with hasMore repeats the cursor "${cursor}"`);
  }
  const laterPages = await readCatalog(client, page.cursor);
  return { ...laterPages, products: [...page.products, ...laterPages.products] };
}

export function listsFeature(catalog: CatalogPage, feature: Feature): boolean {
  return catalog.storeProfile.features?.includes(feature) ?? false;
}

function isPlainProduct(product: Product): boolean {
  const { unit, isOpenPrice, minimumAge, depositProductId, isExemptFromRules } = product;
  const sellingFields = [unit, isOpenPrice, minimumAge, depositProductId, isExemptFromRules];
  return product.active && !sellingFields.some(Boolean);
}

/** Returns an active product without selling fields. Those with tracked stock come first. */
export function getPlainProduct(catalog: CatalogPage, index = 0): Product {
  const products = catalog.products
    .filter(isPlainProduct)
    .sort((a, b) => Number(b.trackStock) - Number(a.trackStock));
  return requirePrecondition(products[index], `${index + 1} active products sold by the piece`);
}

export function getTrackedProduct(catalog: CatalogPage): Product {
  const product = getPlainProduct(catalog);
  requirePrecondition(product.trackStock, 'a product with tracked stock');
  return product;
}

/** Returns the active rule that has `fields`. It needs no manager unless `fields` says so. */
export function getPricingRule(catalog: CatalogPage, fields: Partial<PricingRule>): PricingRule {
  const expectedFields = { active: true, managerOnly: false, ...fields };
  const rule = catalog.pricingRules.find(candidate =>
    Object.entries(expectedFields).every(
      ([name, value]) => (candidate[name as keyof PricingRule] ?? 0) === (value ?? 0),
    ),
  );
  return requirePrecondition(rule, `a pricing rule with ${JSON.stringify(expectedFields)}`);
}

/** Returns the current stock of `product`, from the changes since `catalog` was read. */
export async function readStock(
  client: HttpClient & { catalog: CatalogPage },
  product: Product,
): Promise<number> {
  const { products } = await readCatalog(client, client.catalog.cursor);
  return (products.findLast(({ id }) => id === product.id) ?? product).stockQty;
}
