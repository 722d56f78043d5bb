import { App } from '../../src/App';
import { browserAdapters } from './browserAdapters';
import { appConfig } from './previewOptions';
import { renderPage } from './renderPage';

renderPage(<App adapters={browserAdapters} config={appConfig} />);
