import { createFileName } from '@duru/core/text/file-name';
import { StreamableFile } from '@nestjs/common';

/** Names the download after `title`, with an ASCII name for clients that ignore RFC 8187. */
export function createAttachment(content: string | Uint8Array, title: string, extension: string) {
  const encodedName = encodeURIComponent(createFileName(title, extension));
  return new StreamableFile(Buffer.from(content), {
    disposition: `attachment; filename="duru.${extension}"; filename*=UTF-8''${encodedName}`,
  });
}
