import type { BrowserContext } from '@playwright/test';

/** Chromium's own console line for a failed request or an HTTP error status. */
const NETWORK_FAILURE_PREFIX = 'Failed to load resource';

export interface PageMonitor {
  /** Permits failed requests whose console line matches, such as `/403/`; by default, all. */
  allowNetworkFailures(pattern?: RegExp): void;
  /** Console errors and warnings, uncaught exceptions, and requests to other origins. */
  getViolations(): string[];
}

export function monitorPages(context: BrowserContext, allowedUrls: string[]): PageMonitor {
  const allowedHosts = allowedUrls.map(url => new URL(url).host);
  const allowedFailurePatterns: RegExp[] = [];
  const violations: string[] = [];

  function isAllowedFailure(violation: string): boolean {
    return (
      violation.startsWith(NETWORK_FAILURE_PREFIX) &&
      allowedFailurePatterns.some(pattern => pattern.test(violation))
    );
  }

  function checkUrl(url: string): void {
    const { host } = new URL(url);
    // data: and blob: URLs have no host.
    if (host !== '' && !allowedHosts.includes(host)) {
      violations.push(`Request to another origin: ${url}`);
    }
  }

  context.on('console', message => {
    if (message.type() === 'error' || message.type() === 'warning') {
      violations.push(`${message.text()} (${message.location().url})`);
    }
  });
  context.on('weberror', webError => violations.push(`Uncaught ${webError.error().stack}`));
  context.on('request', request => checkUrl(request.url()));
  context.on('page', page => page.on('websocket', webSocket => checkUrl(webSocket.url())));

  return {
    allowNetworkFailures(pattern = /^/) {
      allowedFailurePatterns.push(pattern);
    },
    getViolations: () => violations.filter(violation => !isAllowedFailure(violation)),
  };
}
