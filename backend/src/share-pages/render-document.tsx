import { getElement } from '@duru/core/collections';
import { joinDetails } from '@duru/core/text/join-details';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';

import { MESSAGES } from './messages';
import type { PageContext } from './page-context';
import { STYLES } from './styles';

const MAX_PAGE_BYTES = 100_000;
const PAGINATION_BYTES = 1000;

export interface PageContent {
  /** The kind of page, shown above the title. */
  label?: string;
  title: string;
  subtitle?: string;
  /** The text of the link's preview in a chat app. */
  description: string;
  map?: VNode;
  /** A page breaks only between sections, so each must be far smaller than a page. */
  sections: VNode[];
}

interface DocumentOptions {
  context: PageContext;
  previewImageUrl: string;
  /** From 1. A number past the end gives the last page. */
  pageNumber: number;
}

function renderHtml(
  { label, title, subtitle, description, map, sections }: PageContent,
  { context: { language, messages }, previewImageUrl }: DocumentOptions,
): string {
  const otherLanguage = language === 'ko' ? 'en' : 'ko';
  const fullTitle = joinDetails([title, label ?? null]);
  return `<!doctype html>${renderToString(
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <title>{fullTitle}</title>
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content={messages.appName} />
        <meta property="og:locale" content={messages.openGraphLocale} />
        <meta property="og:title" content={fullTitle} />
        <meta property="og:description" content={description} />
        <meta property="og:image" content={previewImageUrl} />
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      </head>
      <body>
        <header>
          <div class="bar">
            <b>{messages.appName}</b>
            <a href={`?lang=${otherLanguage}`} lang={otherLanguage}>
              {MESSAGES[otherLanguage].languageName}
            </a>
          </div>
          {map}
          <div class="title">
            {label && <p>{label}</p>}
            <h1>{title}</h1>
            {subtitle && <p>{subtitle}</p>}
          </div>
        </header>
        <main>{sections}</main>
        {map && <footer>{messages.credit}</footer>}
      </body>
    </html>,
  )}`;
}

function paginateSections(sections: VNode[], maxBytes: number): VNode[][] {
  const pages: VNode[][] = [];
  let remainingBytes = 0;
  for (const section of sections) {
    const byteCount = Buffer.byteLength(renderToString(section));
    if (byteCount > remainingBytes) {
      pages.push([]);
      remainingBytes = maxBytes;
    }
    getElement(pages, -1).push(section);
    remainingBytes -= byteCount;
  }
  return pages;
}

function renderPagination(
  { language, messages }: PageContext,
  pageNumber: number,
  pageCount: number,
) {
  const renderLink = (targetNumber: number, label: string) => (
    <a class="button" href={`?lang=${language}&page=${targetNumber}`}>
      {label}
    </a>
  );
  return (
    <nav aria-label={messages.pages}>
      {pageNumber > 1 && renderLink(pageNumber - 1, messages.previousPage)}
      <small>{`${pageNumber} / ${pageCount}`}</small>
      {pageNumber < pageCount && renderLink(pageNumber + 1, messages.nextPage)}
    </nav>
  );
}

/** Renders one page of `content`, in under `MAX_PAGE_BYTES`. */
export function renderDocument(content: PageContent, options: DocumentOptions): string {
  const frameBytes = Buffer.byteLength(renderHtml({ ...content, sections: [] }, options));
  const pages = paginateSections(content.sections, MAX_PAGE_BYTES - PAGINATION_BYTES - frameBytes);
  if (pages.length <= 1) {
    return renderHtml(content, options);
  }
  const pageNumber = Math.min(options.pageNumber, pages.length);
  const pagination = renderPagination(options.context, pageNumber, pages.length);
  const sections = [...getElement(pages, pageNumber - 1), pagination];
  return renderHtml({ ...content, sections }, options);
}
