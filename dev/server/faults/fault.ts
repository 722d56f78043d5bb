export type Fault =
  /** Handles the request after `delayMs`, even if the client has stopped waiting. */
  | { type: 'delay'; delayMs: number }
  /** Closes the connection without handling the request. */
  | { type: 'drop_request' }
  /** Handles and commits the request, then closes the connection. */
  | { type: 'drop_response' }
  | { type: 'error_before_commit' }
  | { type: 'error_after_commit' }
  /** Answers without handling the request. A sale's rejection is stored as its outcome. */
  | { type: 'reject'; status: number; code: string; message: string }
  /** Answers with a proxy's JSON error, which is no outcome. It may have forwarded the request. */
  | { type: 'proxy_error'; status: number; isForwarded?: boolean }
  /** Closes the connection, and handles the request after `delayMs` or on `deliverLateRequests`. */
  | { type: 'deliver_late'; delayMs?: number }
  /** Handles the request twice, and sends the second response. */
  | { type: 'deliver_twice' }
  /** Handles and commits the request, then replaces the response body. */
  | { type: 'malformed_body' | 'truncated_body' | 'html_body' }
  /** Handles and commits the request, then pads the response body to `sizeBytes` (64 MiB). */
  | { type: 'oversized_body'; sizeBytes?: number };

export interface ReceivedRequest {
  method: string;
  /** Without the API prefix and the query string: `/held-carts/42`. */
  path: string;
  /** The route's pattern: `/held-carts/:id`. */
  route: string;
  query: unknown;
  headers: Record<string, string | string[] | undefined>;
  body: unknown;
}

export interface FaultRule {
  /** Omitted to match every method. */
  method?: string;
  /** A `path` or `route` of `ReceivedRequest`, or an expression for `path`. Omitted to match all. */
  path?: string | RegExp;
  fault: Fault;
  /** How many requests get the fault. Defaults to 1, and may be Infinity. */
  count?: number;
}

export type FaultChooser = (request: ReceivedRequest) => Fault | undefined;

export interface FaultPlan {
  addFault(rule: FaultRule): void;
  /** Sets the function that is asked about each request that no rule matches. */
  setFaultChooser(chooser: FaultChooser | undefined): void;
  /** Removes the rules and the chooser. */
  clearFaults(): void;
  /** Returns the rules that are not used up, with their remaining counts. */
  listFaults(): FaultRule[];
  takeFault: FaultChooser;
}

function matchesRule({ method, path }: FaultRule, request: ReceivedRequest): boolean {
  if (method && method.toUpperCase() !== request.method) {
    return false;
  }
  if (typeof path === 'string') {
    return path === request.path || path === request.route;
  }
  return path?.test(request.path) ?? true;
}

export function createFaultPlan(): FaultPlan {
  let rules: (FaultRule & { count: number })[] = [];
  let chooseFault: FaultChooser | undefined;

  return {
    addFault(rule) {
      rules.push({ ...rule, count: rule.count ?? 1 });
    },
    setFaultChooser(chooser) {
      chooseFault = chooser;
    },
    clearFaults() {
      rules = [];
      chooseFault = undefined;
    },
    listFaults: () => rules.filter(({ count }) => count > 0),
    takeFault(request) {
      rules = rules.filter(({ count }) => count > 0);
      const rule = rules.find(candidate => matchesRule(candidate, request));
      if (!rule) {
        return chooseFault?.(request);
      }
      rule.count -= 1;
      return rule.fault;
    },
  };
}
