import { readFileSync } from 'node:fs';

import { fonts } from '../../mobile/src/theme/tokens';
import { writeGeneratedFile } from './write-generated-file';

/** Both native projects bundle `mobile/generated/assets`. */
export function generateFontAssets(): void {
  for (const fontName of Object.values(fonts)) {
    const fontUrl = new URL(import.meta.resolve(`pretendard/dist/public/static/${fontName}.otf`));
    writeGeneratedFile(`mobile/generated/assets/fonts/${fontName}.otf`, readFileSync(fontUrl));
  }
}
