import type { PageContext } from '../page-context';
import type { PageContent } from '../render-document';

export function buildUnavailablePage({ messages }: PageContext): PageContent {
  const { title, hint } = messages.unavailable;
  return { title, description: hint, sections: [<section>{hint}</section>] };
}
