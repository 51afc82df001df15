import { buildPreview } from '../../dev/preview-stack';

export default () => buildPreview();
