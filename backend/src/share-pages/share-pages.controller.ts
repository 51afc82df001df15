import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { ParamsOf, QueryOf } from '@duru/core/api/endpoint';
import {
  getAndroidAssociation,
  getAppleAssociation,
  getFallbackFont,
  getInvitePage,
  getLinkPreviewImage,
  getSharePage,
} from '@duru/core/api/share-pages';
import { Controller, Header, Inject, Param, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import { Route } from '../http/route.decorator';
import { resolveBackendPath } from '../paths';
import { SETTINGS, type Settings } from '../settings/settings';
import { buildAndroidAssociation, buildAppleAssociation } from './app-links';
import { negotiateLanguage } from './negotiate-language';
import { SharePagesService } from './share-pages.service';
import { CONTENT_SECURITY_POLICY } from './styles';

const FALLBACK_FONT = 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
const ASSET_CACHE_CONTROL = 'public, max-age=86400';
const PAGE_HEADERS = {
  'content-security-policy': CONTENT_SECURITY_POLICY,
  // A stored copy would outlive the link's revocation.
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex, nofollow',
};

@Controller()
export class SharePagesController {
  constructor(
    private readonly pages: SharePagesService,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  @Route(getSharePage)
  async getSharePage(
    @Param({ schema: getSharePage.params }) { token }: ParamsOf<typeof getSharePage>,
    @Query({ schema: getSharePage.query }) { lang, page = 1 }: QueryOf<typeof getSharePage>,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const { headers } = reply.request;
    const { status, html } = await this.pages.renderPage({
      token,
      language: lang ?? negotiateLanguage(headers['accept-language']),
      pageNumber: page,
      userAgent: headers['user-agent'],
    });
    await reply.status(status).headers(PAGE_HEADERS).send(html);
  }

  @Route(getInvitePage)
  getInvitePage(
    @Param({ schema: getInvitePage.params }) params: ParamsOf<typeof getInvitePage>,
    @Query({ schema: getInvitePage.query }) query: QueryOf<typeof getInvitePage>,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.getSharePage(params, query, reply);
  }

  @Route(getLinkPreviewImage)
  @Header('cache-control', ASSET_CACHE_CONTROL)
  getLinkPreviewImage(): Promise<Buffer> {
    return readFile(resolveBackendPath('assets', 'link-preview.png'));
  }

  @Route(getFallbackFont)
  @Header('cache-control', ASSET_CACHE_CONTROL)
  getFallbackFont(): Promise<Buffer> {
    return readFile(createRequire(import.meta.url).resolve(FALLBACK_FONT));
  }

  @Route(getAppleAssociation)
  getAppleAssociation(): object {
    return buildAppleAssociation(this.settings);
  }

  @Route(getAndroidAssociation)
  getAndroidAssociation(): object {
    return buildAndroidAssociation(this.settings);
  }
}
