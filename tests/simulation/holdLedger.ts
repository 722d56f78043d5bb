import type { Cart } from '../../src/domain/cart/cart';
import type { LocalCart } from '../../src/domain/cart/localCart';
import { isChangedCopy } from '../../src/domain/cart/localHold';
import { getListPrice } from '../../src/domain/cart/priceChange';

interface OrderEntry {
  /** The last stored content, followed by that of each later hold without a confirmation. */
  contents: { text: string; lines: string }[];
  /** `unstored` until a register confirms a hold. */
  status: 'unstored' | 'stored' | 'sold' | 'deleted';
  /** Deletions without a known outcome. While there is one, the order may be gone. */
  openDeletions: Set<object>;
  /** A close released its claim, so two registers may have it. It still sells at most once. */
  hasLostClaim: boolean;
}

function formatLines(cart: Cart): string {
  return cart.lines.map(line => `${line.qty} x ${line.productId} at ${line.unitPrice}`).join(', ');
}

/** Ignores price changes, because recalling a changed copy undoes those that a manager approved. */
function formatUnits(cart: Cart): string {
  return cart.lines
    .flatMap(line => Array<string>(line.qty).fill(`${line.productId} at ${getListPrice(line)}`))
    .sort()
    .join(', ');
}

function formatContent(cart: Cart): string {
  const extras = [cart.customerId, cart.redeemedRewardId, cart.note, ...cart.appliedRuleIds];
  return [formatLines(cart), ...extras.filter(Boolean)].join(', ');
}

/** What the cashiers were told about each order. */
export class HoldLedger {
  private readonly entriesByCartId = new Map<string, OrderEntry>();

  /** The lines that were held under a lost claim, which a changed copy may have. */
  private readonly copyableLines = new Set<string>();

  /** The holds of recalled orders. One may be copied once the session of its claim is closed. */
  private readonly recalledHolds: { claimSessionId: string; lines: string }[] = [];

  private readonly closedSessionIds = new Set<string>();

  constructor(private readonly violations: string[]) {}

  /** Call `confirm` once the register has said that the hold is stored. */
  beginHold(cart: LocalCart): { confirm(): void } {
    const entry = this.getEntry(cart.id);
    const content = { text: formatContent(cart), lines: formatUnits(cart) };
    entry.contents.push(content);
    if (entry.hasLostClaim) {
      this.copyableLines.add(content.lines);
    }
    if (cart.claimSessionId !== undefined) {
      this.recalledHolds.push({ claimSessionId: cart.claimSessionId, lines: content.lines });
    }
    return {
      confirm() {
        entry.contents = entry.contents.slice(Math.max(entry.contents.indexOf(content), 0));
        entry.status = entry.status === 'unstored' ? 'stored' : entry.status;
      },
    };
  }

  beginDeletion(cartId: string): { confirm(): void; reject(): void } {
    const entry = this.getEntry(cartId);
    const deletion = {
      confirm() {
        entry.status = 'deleted';
      },
      reject() {
        entry.openDeletions.delete(deletion);
      },
    };
    entry.openDeletions.add(deletion);
    return deletion;
  }

  recordLostClaim(cartId: string): void {
    const entry = this.getEntry(cartId);
    entry.hasLostClaim = true;
    entry.contents.forEach(({ lines }) => this.copyableLines.add(lines));
  }

  recordCloseOnServer(registerSessionId: string): void {
    this.closedSessionIds.add(registerSessionId);
  }

  recordSecondOwner(cartId: string, description: string): void {
    if (!this.getEntry(cartId).hasLostClaim) {
      this.violations.push(`order ${cartId} ${description}`);
    }
  }

  recordSale(cartId: string): void {
    const entry = this.getEntry(cartId);
    if (entry.status === 'deleted') {
      this.recordSecondOwner(cartId, 'was deleted, then sold');
    }
    entry.status = 'sold';
  }

  /** A recalled order belongs to its cashier, so no earlier deletion may take effect any more. */
  recordRecall(cart: Cart): void {
    this.checkHeldOrder(cart);
    this.getEntry(cart.id).openDeletions.clear();
  }

  /** `heldCarts` is every order that can still be recalled. */
  checkRemainingOrders(heldCarts: readonly Cart[]): void {
    heldCarts.forEach(cart => this.checkHeldOrder(cart));
    for (const [cartId, { status, openDeletions, hasLostClaim }] of this.entriesByCartId) {
      const isRequired = status === 'stored' && openDeletions.size === 0 && !hasLostClaim;
      if (isRequired && !heldCarts.some(cart => cart.id === cartId)) {
        this.violations.push(`order ${cartId} was held and stored, and is lost`);
      }
    }
  }

  private isCopyable(lines: string): boolean {
    return (
      this.copyableLines.has(lines) ||
      this.recalledHolds.some(
        hold => hold.lines === lines && this.closedSessionIds.has(hold.claimSessionId),
      )
    );
  }

  private checkHeldOrder(cart: Cart): void {
    const { status, contents, hasLostClaim } = this.getEntry(cart.id);
    if (hasLostClaim) {
      return;
    }
    const isExpectedCopy = isChangedCopy(cart) && this.isCopyable(formatUnits(cart));
    const content = formatContent(cart);
    if (status === 'sold' || status === 'deleted') {
      this.violations.push(`order ${cart.id} was ${status}, and is held again`);
    } else if (!isExpectedCopy && !contents.some(({ text }) => text === content)) {
      const expected = contents.at(-1)?.text;
      this.violations.push(`order ${cart.id} has "${content}", but was held with "${expected}"`);
    }
  }

  private getEntry(cartId: string): OrderEntry {
    const entry = this.entriesByCartId.get(cartId) ?? {
      contents: [],
      status: 'unstored',
      openDeletions: new Set(),
      hasLostClaim: false,
    };
    this.entriesByCartId.set(cartId, entry);
    return entry;
  }
}
