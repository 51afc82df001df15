import { joinDetails } from '@duru/core/text/join-details';
import type { Trip } from '@duru/core/trip/trip';

import RouteMap from '../components/RouteMap';
import Section from '../components/Section';
import type { PageContext } from '../page-context';
import type { PageContent } from '../render-document';

export function buildInvitePage(
  context: PageContext,
  trip: Trip,
  { token, appUrl }: { token: string; appUrl: string },
): PageContent {
  const messages = context.messages.invite;
  return {
    label: messages.label,
    title: trip.title,
    subtitle: context.describeTrip(trip),
    description: joinDetails([messages.heading, context.describeRoute(trip)]),
    map: <RouteMap context={context} stops={trip.stops} />,
    sections: [
      <Section title={messages.heading}>
        <small>{messages.summary}</small>
        <a class="button" href={appUrl}>
          {messages.openApp}
        </a>
      </Section>,
      <Section title={messages.codeHeading}>
        <small>{messages.codeHint}</small>
        <code>{token}</code>
      </Section>,
    ],
  };
}
