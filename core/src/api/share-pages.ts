import { z } from 'zod';

import { languageSchema } from '../language';
import type { Endpoint } from './endpoint';
import { tokenParamsSchema } from './sharing';

export const getSharePage = {
  method: 'GET',
  path: '/s/:token',
  summary: 'The itinerary, estimate or invite page of a link; 410 once revoked',
  isPublic: true,
  params: tokenParamsSchema,
  // People edit and truncate URLs, so a bad value falls back to the default.
  query: z.object({
    lang: languageSchema.optional().catch(undefined),
    page: z.coerce.number().int().min(1).optional().catch(undefined),
  }),
  contentType: 'text/html; charset=utf-8',
} satisfies Endpoint;

export const getInvitePage = {
  ...getSharePage,
  path: '/invite/:token',
  summary: 'The same page, at the path that an installed app claims',
} satisfies Endpoint;

export const getLinkPreviewImage = {
  method: 'GET',
  path: '/link-preview.png',
  summary: 'The picture that chat apps show with a link',
  isPublic: true,
  contentType: 'image/png',
} satisfies Endpoint;

export const getFallbackFont = {
  method: 'GET',
  path: '/hangul.woff2',
  summary: 'The font that share pages use on a computer with no Korean font',
  isPublic: true,
  contentType: 'font/woff2',
} satisfies Endpoint;

export const getAppleAssociation = {
  method: 'GET',
  path: '/.well-known/apple-app-site-association',
  summary: 'Lets iOS open invites in the app',
  isPublic: true,
  contentType: 'application/json',
} satisfies Endpoint;

export const getAndroidAssociation = {
  ...getAppleAssociation,
  path: '/.well-known/assetlinks.json',
  summary: 'Lets Android open invites in the app',
} satisfies Endpoint;
