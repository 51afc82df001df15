import { readFileSync } from 'node:fs';

import { writeGeneratedFile } from './write-generated-file';

/** With its worker module loaded into the page, pdf.js needs no Worker. */
const SCRIPTS = [
  'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdfjs-dist/legacy/build/pdf.min.mjs',
  '../../mobile/pdf-viewer/viewer.js',
];

function readSource(specifier: string): string {
  return readFileSync(new URL(import.meta.resolve(specifier)), 'utf8');
}

/** One self-contained page, because a WebView refuses to import modules from `file:` URLs. */
export function generatePdfViewer(): void {
  const assets = [
    `<style>${readSource('pdfjs-dist/legacy/web/pdf_viewer.css')}</style>`,
    ...SCRIPTS.map(specifier => `<script type="module">${readSource(specifier)}</script>`),
  ];
  const template = readSource('../../mobile/pdf-viewer/index.html');
  writeGeneratedFile(
    'mobile/generated/assets/pdf-viewer.html',
    template.replace('<!-- inlined assets -->', () => assets.join('\n')),
  );
}
