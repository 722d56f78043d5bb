import type { Fault, FaultRule } from '../server/faults/fault';
import type { ServerFaultName } from './protocol';

function buildSaleRule(fault: Fault): FaultRule {
  return { method: 'POST', path: '/sales', fault, count: Infinity };
}

export const SERVER_FAULT_RULES: Record<ServerFaultName, FaultRule> = {
  'Slow responses': { fault: { type: 'delay', delayMs: 2_000 }, count: Infinity },
  'Sale request lost': buildSaleRule({ type: 'drop_request' }),
  'Sale response lost': buildSaleRule({ type: 'drop_response' }),
  'Sale gets a 500': buildSaleRule({ type: 'error_before_commit' }),
  'Sale refused': buildSaleRule({
    type: 'reject',
    status: 422,
    code: 'sale_refused',
    message: 'The store server refused this sale. Ask a manager.',
  }),
  'Sale gets HTML': buildSaleRule({ type: 'html_body' }),
};
