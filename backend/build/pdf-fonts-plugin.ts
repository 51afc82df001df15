import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Plugin } from 'rolldown';
import subsetFont from 'subset-font';

import { FONT_WEIGHTS } from '../src/guidebook/layout/theme';

/** Precomposed Korean and European text needs no shaping, which would take most of a PDF's time. */
const OPENTYPE_LAYOUT_TABLES = ['GDEF', 'GPOS', 'GSUB'];

/** Emits the guidebook's fonts: Pretendard with every glyph, but no layout tables. */
export function createPdfFontsPlugin(): Plugin {
  return {
    name: 'pdf-fonts',
    async buildStart() {
      for (const weight of FONT_WEIGHTS) {
        const specifier = `pretendard/dist/public/static/alternative/Pretendard-${weight}.ttf`;
        const font = readFileSync(createRequire(import.meta.url).resolve(specifier));
        const source = await subsetFont(font, null, {
          keepAllGlyphs: true,
          dropTables: OPENTYPE_LAYOUT_TABLES,
        });
        this.emitFile({ type: 'asset', fileName: `fonts/${weight}.ttf`, source });
      }
    },
  };
}
