type Delivery = () => Promise<unknown>;

/** Requests whose client has lost its connection, and which the server has yet to handle. */
export interface LateRequests {
  /** Without `delayMs`, the request waits for `deliverAll`. */
  add(deliver: Delivery, delayMs: number | undefined): void;
  deliverAll(): Promise<void>;
  discardAll(): void;
}

export function createLateRequests(): LateRequests {
  const timers = new Map<Delivery, ReturnType<typeof setTimeout> | undefined>();

  async function deliverOnce(deliver: Delivery): Promise<void> {
    clearTimeout(timers.get(deliver));
    if (timers.delete(deliver)) {
      await deliver();
    }
  }

  return {
    add(deliver, delayMs) {
      const timer = delayMs === undefined ? undefined : setTimeout(deliverOnce, delayMs, deliver);
      timers.set(deliver, timer);
    },
    async deliverAll() {
      for (const deliver of Array.from(timers.keys())) {
        await deliverOnce(deliver);
      }
    },
    discardAll() {
      timers.forEach(timer => clearTimeout(timer));
      timers.clear();
    },
  };
}
