import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

export function renderPage(page: ReactElement): void {
  const rootElement = document.getElementById('root');
  if (rootElement === null) {
    throw new Error('The page has no element with id "root"');
  }
  createRoot(rootElement).render(page);
}
