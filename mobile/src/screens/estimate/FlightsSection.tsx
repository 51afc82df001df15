import { isUnavailable } from '@duru/core/estimate/estimate';
import { createFlightBookings } from '@duru/core/estimate/option-bookings';
import { INCHEON, type FlightOption } from '@duru/core/estimate/options';
import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useLocale } from '../../i18n/use-locale';
import AddToBookings from './AddToBookings';
import { useChooseOptions } from './estimate-queries';
import FlightJourneyLine from './FlightJourneyLine';
import OptionCard from './OptionCard';
import OptionHeading from './OptionHeading';
import type { EstimateSectionProps } from './section-props';
import SiteLink from './SiteLink';
import TransferWarnings from './TransferWarnings';
import UnavailablePart from './UnavailablePart';

export default function FlightsSection({ trip, estimate }: EstimateSectionProps) {
  const { t } = useTranslation('estimate');
  const { getName } = useLocale();
  const chooseOptions = useChooseOptions(estimate);

  function renderFlight(flight: FlightOption, flightIndex: number) {
    const { outbound, inbound } = flight;
    const carrier = getName({ name: flight.carrier, nameKo: flight.carrierKo });
    return (
      <OptionCard
        key={flightIndex}
        testID="flight-option"
        isSelected={flightIndex === estimate.choices.flightIndex}
        onSelect={() => chooseOptions({ flightIndex })}
        actions={
          <>
            <SiteLink name={carrier} url={flight.deepLink} label={t('site')} />
            <AddToBookings
              trip={trip}
              estimate={estimate}
              createBookings={context => createFlightBookings(flight, context)}
            />
          </>
        }>
        <OptionHeading name={carrier} priceKrw={flight.priceKrw} priceUnit={t('flight.priceUnit')}>
          <Row gap="xs" wraps>
            {flight.labels.map(label => (
              <Badge key={label} label={t(`flight.${label}`)} />
            ))}
          </Row>
        </OptionHeading>
        <FlightJourneyLine
          journey={outbound}
          fromCode={INCHEON.code}
          toCode={outbound.airport.code}
        />
        <FlightJourneyLine
          journey={inbound}
          fromCode={inbound.airport.code}
          toCode={INCHEON.code}
        />
        <TransferWarnings flight={flight} legs={estimate.legs} />
      </OptionCard>
    );
  }

  return (
    <Section title={t('part.flightsKrw')}>
      {isUnavailable(estimate.flights) ? (
        <UnavailablePart estimate={estimate} />
      ) : (
        estimate.flights.map(renderFlight)
      )}
    </Section>
  );
}
