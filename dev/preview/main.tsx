import { createRoot } from 'react-dom/client';

import App from '../../mobile/App';
import { createBrowserPlatform } from './browser-platform';
import { emulateFontScale } from './font-scale';

const fontScale = Number(localStorage.getItem('preview.fontScale') ?? 1);
if (fontScale !== 1) {
  emulateFontScale(fontScale);
}

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no #root element');
}
createRoot(rootElement).render(<App platform={createBrowserPlatform()} />);
