import type { Estimate } from '@duru/core/estimate/estimate';
import type { Trip } from '@duru/core/trip/trip';

/** The props that every section of the Estimate panel takes. */
export interface EstimateSectionProps {
  trip: Trip;
  estimate: Estimate;
}
