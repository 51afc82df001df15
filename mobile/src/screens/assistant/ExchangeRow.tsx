import type { Exchange } from '@duru/core/api/assistant';
import { memo } from 'react';

import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Text from '../../components/Text';
import ExchangeLayout from './ExchangeLayout';
import ProposalCard from './ProposalCard';

interface ExchangeRowProps {
  tripId: string;
  exchange: Exchange;
  /** Set for the latest exchange only, since a choice answers the latest question. */
  onChoose?: (text: string) => void;
}

export default memo(function ExchangeRow({ tripId, exchange, onChoose }: ExchangeRowProps) {
  const { id, text, reply, choices, proposal, decision } = exchange;
  return (
    <ExchangeLayout text={text}>
      <Text variant="lead" color="heading" selectable>
        {reply}
      </Text>
      {proposal && (
        <ProposalCard
          key={id}
          tripId={tripId}
          exchangeId={id}
          proposal={proposal}
          decision={decision}
        />
      )}
      {onChoose && choices.length > 0 && (
        <Row gap="sm" wraps>
          {choices.map(choice => (
            <Chip key={choice} label={choice} onPress={() => onChoose(choice)} />
          ))}
        </Row>
      )}
    </ExchangeLayout>
  );
});
