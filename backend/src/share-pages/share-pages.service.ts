import { getLinkPreviewImage } from '@duru/core/api/share-pages';
import { applyRoomSettings } from '@duru/core/estimate/total';
import type { Language } from '@duru/core/language';
import { Injectable } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { ApiError } from '../http/api-error';
import { LinksService } from '../sharing/links.service';
import { PublicOrigin } from '../sharing/public-origin';
import { buildAppUrl } from './app-links';
import { createPageContext, type PageContext } from './page-context';
import { buildEstimatePage } from './pages/estimate-page';
import { buildInvitePage } from './pages/invite-page';
import { buildItineraryPage } from './pages/itinerary-page';
import { buildUnavailablePage } from './pages/unavailable-page';
import { renderDocument, type PageContent } from './render-document';

interface PageRequest {
  token: string;
  language: Language;
  pageNumber: number;
  userAgent: string | undefined;
}

@Injectable()
export class SharePagesService {
  constructor(
    private readonly links: LinksService,
    private readonly origin: PublicOrigin,
    private readonly catalogue: Catalogue,
  ) {}

  async renderPage(request: PageRequest): Promise<{ status: number; html: string }> {
    const context = createPageContext(this.catalogue, request.language);
    const previewImageUrl = this.origin.buildUrl(getLinkPreviewImage.path);
    const options = { context, previewImageUrl, pageNumber: request.pageNumber };
    try {
      const content = await this.buildContent(context, request);
      return { status: 200, html: renderDocument(content, options) };
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      return { status: error.status, html: renderDocument(buildUnavailablePage(context), options) };
    }
  }

  private async buildContent(
    context: PageContext,
    { token, userAgent }: PageRequest,
  ): Promise<PageContent> {
    const { link, trip, estimate } = await this.links.resolveLink(token);
    if (link.kind === 'edit') {
      return buildInvitePage(context, trip, { token, appUrl: buildAppUrl(token, userAgent) });
    }
    return estimate
      ? buildEstimatePage(context, trip.title, applyRoomSettings(estimate, trip))
      : buildItineraryPage(context, trip);
  }
}
