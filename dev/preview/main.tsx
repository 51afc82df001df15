import { createRoot } from 'react-dom/client';

import App from '../../mobile/App';
import { createBrowserPlatform } from './browser-platform';
import { emulateFontScale } from './font-scale';

const CONTROL_SELECTOR = '[role=button], [role=tab], [role=radio], [role=checkbox]';

const fontScale = Number(localStorage.getItem('preview.fontScale') ?? 1);
if (fontScale !== 1) {
  emulateFontScale(fontScale);
}

// On a phone, pressing a control moves neither the focus nor the text selection.
addEventListener('mousedown', event => {
  if (event.target instanceof Element && event.target.closest(CONTROL_SELECTOR)) {
    event.preventDefault();
  }
});

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no #root element');
}
createRoot(rootElement).render(<App platform={createBrowserPlatform()} />);
