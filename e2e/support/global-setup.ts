export { buildPreview as default } from '../../dev/preview-stack';
