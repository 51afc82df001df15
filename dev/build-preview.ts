import { buildPreview } from './preview-stack';

// `npm test` runs this beside the other checks, so that the browser tests find Babel's cache warm.
await buildPreview();
