import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import QueryView from '../../components/QueryView';
import Section from '../../components/Section';
import { findLink, useLinks, type LinkTarget } from './link-queries';
import LinkActions from './LinkActions';
import LinkCard from './LinkCard';
import ShareLinkButton from './ShareLinkButton';

const TARGETS: LinkTarget[] = [
  { kind: 'edit', estimateId: null },
  { kind: 'view', estimateId: null },
];

interface LinkSectionsProps {
  trip: Trip;
}

export default function LinkSections({ trip }: LinkSectionsProps) {
  const { t } = useTranslation('share');
  return (
    <QueryView query={useLinks(trip.id)}>
      {links =>
        TARGETS.map(target => (
          <Section key={target.kind} title={t(`section.${target.kind}`)}>
            {!findLink(links, target) && (
              <LinkCard target={target}>
                <ShareLinkButton trip={trip} target={target} />
              </LinkCard>
            )}
            {links
              .filter(link => link.kind === target.kind)
              .map(link => (
                <LinkCard key={link.id} target={link}>
                  <LinkActions trip={trip} link={link} />
                </LinkCard>
              ))}
          </Section>
        ))
      }
    </QueryView>
  );
}
