import type { RuleResult } from './runSuite';

const STATUSES = ['passed', 'failed', 'skipped'] as const;

function indentText(text: string): string {
  return text.replace(/^/gm, '         ');
}

/** A failure also shows the doc's sentence, and each request with its response. */
export function formatResult(result: RuleResult): string {
  const { group, name, quote, status, message, exchanges } = result;
  const title = `${status.padEnd(8)} ${group}: ${name}`;
  if (status !== 'failed') {
    return message ? `${title} (${message})` : title;
  }
  const details = [
    `docs/admin-api.md: "${quote}"`,
    message,
    ...exchanges.flatMap(({ request, response }) => [`> ${request}`, `< ${response}`]),
  ];
  return `${title}\n${indentText(details.join('\n'))}\n`;
}

export function formatSummary(results: readonly RuleResult[]): string {
  return STATUSES.map(
    status => `${results.filter(result => result.status === status).length} ${status}`,
  ).join(', ');
}
