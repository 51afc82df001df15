import { createRoot } from 'react-dom/client';

import App from '../../mobile/App';
import { createBrowserPlatform } from './browser-platform';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no #root element');
}
createRoot(rootElement).render(<App platform={createBrowserPlatform()} />);
