import { listTickets } from '@duru/core/api/tickets';
import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../api/queries';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import Section from '../../components/Section';
import TicketRow from './TicketRow';

interface GettingAroundProps {
  cityId: string;
}

/** A city's fares and passes, and how to validate them. */
export default function GettingAround({ cityId }: GettingAroundProps) {
  const { t } = useTranslation('transit', { keyPrefix: 'tickets' });
  const query = useCachedQuery(listTickets, { params: { id: cityId } });
  const validation = query.data?.tickets.find(ticket => ticket.kind === 'single')?.validation;
  return (
    <Section title={t('title')}>
      {validation && (
        <Notice
          icon="ticket-outline"
          tone={validation === 'stamp' ? 'warning' : 'accent'}
          message={t(`validation.${validation}`)}
        />
      )}
      <QueryView query={query}>
        {({ tickets }) =>
          tickets.length === 0 ? (
            <Notice message={t('empty')} />
          ) : (
            tickets.map(ticket => (
              <Card key={ticket.name}>
                <TicketRow ticket={ticket} />
              </Card>
            ))
          )
        }
      </QueryView>
    </Section>
  );
}
