import { hash } from 'node:crypto';

import type { FastifyReply } from 'fastify';

export const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

/** A response that is serialised once and revalidated by ETag. */
export class CacheableJson {
  private readonly body: Buffer;
  private readonly etag: string;

  constructor(value: object) {
    this.body = Buffer.from(JSON.stringify(value));
    this.etag = `"${hash('sha1', this.body, 'base64url')}"`;
  }

  send(reply: FastifyReply): void {
    void reply.header('etag', this.etag).header('cache-control', 'private, no-cache');
    // A compressing proxy may have prefixed the tag with `W/`.
    if (reply.request.headers['if-none-match']?.includes(this.etag)) {
      void reply.status(304).send();
    } else {
      void reply.type(JSON_CONTENT_TYPE).send(this.body);
    }
  }
}
