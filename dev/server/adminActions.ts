import { loyaltyRewardSchema, pricingRuleSchema } from '../../src/api/schemas/catalog';
import { customerSchema } from '../../src/api/schemas/customers';
import type { Customer, LoyaltyReward } from '../../src/domain/customer/customer';
import type { PricingRule } from '../../src/domain/pricing/pricingRule';
import type { StoreProfile } from '../../src/domain/setup/storeProfile';
import type { ProductFixture } from '../fixtures';
import { releaseClaims } from './rules/heldCarts';
import { closeRegister } from './rules/registers';
import { saveCustomer, saveStock } from './rules/sales';
import { seedSales } from './seedSales';
import { seedShift } from './seedShift';
import type { ServerState } from './state/serverState';

type Changes<Row> = Partial<Omit<Row, 'id'>>;

/** What a store's staff can do on the admin server. Each action commits and sends its event. */
export interface AdminActions {
  addProduct(product: ProductFixture): void;
  /** Sends a stock event when only `stockQty` is given, and a catalog event otherwise. */
  updateProduct(id: string, changes: Changes<ProductFixture>): void;
  deleteProduct(id: string): void;
  updateRule(id: string, changes: Changes<PricingRule>): void;
  updateReward(id: string, changes: Changes<LoyaltyReward>): void;
  deleteReward(id: string): void;
  updateCustomer(id: string, changes: Changes<Customer>): void;
  updateStoreProfile(changes: Partial<StoreProfile>): void;
  expireSessions(): void;
  /** Revokes `deviceId`, or every device. */
  revokeDevice(deviceId?: string): void;
  /** Closes the register session `id` without a count, or every open one. */
  closeRegisterSession(id?: string): void;
  seedSales(saleCount: number): void;
  /** Gives each open register session a day of sales and audit events. */
  seedOpenShifts(): void;
}

function requireId<Row>(id: string, row: Row | undefined): Row {
  if (row === undefined) {
    throw new RangeError(`No record has the id "${id}"`);
  }
  return row;
}

function revokeDevice(state: ServerState, deviceId: string): void {
  const device = requireId(deviceId, state.devices.get(deviceId));
  if (device.token) {
    state.deviceIdsByToken.delete(device.token);
  }
  state.devices.set(deviceId, { ...device, token: null });
  state.events.closeStreams(deviceId);
  releaseClaims(state, deviceId);
}

export function createAdminActions(state: ServerState): AdminActions {
  const { catalog, rules, rewards, customers, authSessionsByToken } = state;

  function withCommit<Args extends unknown[]>(action: (...args: Args) => void) {
    return (...args: Args): void => {
      action(...args);
      state.commit();
    };
  }

  function withCatalogEvent<Args extends unknown[]>(action: (...args: Args) => void) {
    return withCommit((...args: Args) => {
      action(...args);
      state.events.publish({ event: 'catalog', data: {} });
    });
  }

  const saveProduct = withCatalogEvent(catalog.saveProduct);

  return {
    addProduct: saveProduct,
    updateProduct: withCommit((id, changes) => {
      const product = requireId(id, catalog.getProduct(id));
      if (changes.stockQty !== undefined && Object.keys(changes).length === 1) {
        saveStock(state, product, changes.stockQty);
      } else {
        saveProduct({ ...product, ...changes });
      }
    }),
    deleteProduct: withCatalogEvent(id =>
      catalog.deleteProduct(requireId(id, catalog.getProduct(id)).id),
    ),
    updateRule: withCatalogEvent((id, changes) =>
      rules.set(id, pricingRuleSchema.parse({ ...requireId(id, rules.get(id)), ...changes })),
    ),
    updateReward: withCatalogEvent((id, changes) =>
      rewards.set(id, loyaltyRewardSchema.parse({ ...requireId(id, rewards.get(id)), ...changes })),
    ),
    deleteReward: withCatalogEvent(id => rewards.delete(requireId(id, rewards.get(id)).id)),
    updateCustomer: withCommit((id, changes) =>
      saveCustomer(
        state,
        customerSchema.parse({ ...requireId(id, customers.get(id)), ...changes }),
      ),
    ),
    updateStoreProfile: withCatalogEvent(state.updateStoreProfile),
    expireSessions: withCommit(() =>
      authSessionsByToken.rows.forEach((_session, token) => authSessionsByToken.delete(token)),
    ),
    revokeDevice: withCommit((deviceId?: string) => {
      const deviceIds = deviceId ? [deviceId] : Array.from(state.devices.rows.keys());
      deviceIds.forEach(id => revokeDevice(state, id));
    }),
    closeRegisterSession: withCommit((id?: string) => {
      for (const registerId of id ? [id] : state.openRegisterIdsByDevice.list()) {
        closeRegister(state, requireId(registerId, state.registers.get(registerId)), null);
      }
    }),
    seedSales: withCommit(saleCount => seedSales(state, saleCount)),
    seedOpenShifts: withCommit(() => {
      const registers = state.registers.list().filter(({ status }) => status === 'open');
      if (registers.length === 0) {
        throw new RangeError('No register is open. Open one in the app first.');
      }
      registers.forEach(register => seedShift(state, register));
    }),
  };
}
