import './panel.css';

import { getAppPagePath } from '../appPage';
import { renderPage } from '../renderPage';
import { PreviewPage } from './PreviewPage';

const MIN_PANEL_WINDOW_WIDTH = 720;

if (window.innerWidth < MIN_PANEL_WINDOW_WIDTH) {
  location.replace(getAppPagePath());
} else {
  renderPage(<PreviewPage />);
}
