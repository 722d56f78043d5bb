import { ConsolePage } from '../console/ConsolePage';
import { renderPage } from './renderPage';

renderPage(<ConsolePage />);
