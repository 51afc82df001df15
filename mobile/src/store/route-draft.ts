import type { City } from '@duru/core/catalogue/city';
import { createId } from '@duru/core/ids';
import { LIMITS } from '@duru/core/limits';
import { countNights, type NewStop } from '@duru/core/trip/stop';
import { createStore, type StoreApi } from 'zustand/vanilla';

const MAX_UNDO_STEPS = 100;

export type DraftRejection = 'too_many_stops' | 'too_many_nights' | 'already_last_stop';

interface RouteDraftState {
  stops: NewStop[];
  /** Earlier values of `stops`, newest first. */
  history: NewStop[][];
}

/** A route being edited, with undo. It never exceeds a trip's limits. */
export class RouteDraft {
  readonly state: StoreApi<RouteDraftState>;

  constructor(stops: NewStop[]) {
    this.state = createStore<RouteDraftState>(() => ({ stops, history: [] }));
  }

  /** Gives the city its usual nights, or as many as the trip has left. */
  appendCity(city: Pick<City, 'id' | 'usualNights'>): DraftRejection | null {
    const { stops } = this.state.getState();
    const nightsLeft = LIMITS.nightsPerTrip - countNights(stops);
    if (stops.length >= LIMITS.stopsPerTrip) {
      return 'too_many_stops';
    }
    if (nightsLeft <= 0) {
      return 'too_many_nights';
    }
    if (stops[stops.length - 1]?.cityId === city.id) {
      return 'already_last_stop';
    }
    const nights = Math.max(1, Math.min(city.usualNights, nightsLeft));
    this.setStops([...stops, { id: createId(), cityId: city.id, nights }]);
    return null;
  }

  setNights(stopId: string, nights: number): DraftRejection | null {
    const stops = this.state
      .getState()
      .stops.map(stop => (stop.id === stopId ? { ...stop, nights } : stop));
    if (countNights(stops) > LIMITS.nightsPerTrip) {
      return 'too_many_nights';
    }
    this.setStops(stops);
    return null;
  }

  moveStop(fromIndex: number, toIndex: number): void {
    if (fromIndex !== toIndex) {
      const stops = [...this.state.getState().stops];
      stops.splice(toIndex, 0, ...stops.splice(fromIndex, 1));
      this.setStops(stops);
    }
  }

  removeStop(stopId: string): void {
    this.setStops(this.state.getState().stops.filter(stop => stop.id !== stopId));
  }

  /** One step of undo. `stops` must be within the limits. */
  setStops(stops: NewStop[]): void {
    this.state.setState(state => ({
      stops,
      history: [state.stops, ...state.history].slice(0, MAX_UNDO_STEPS),
    }));
  }

  undoChange(): void {
    const [stops, ...history] = this.state.getState().history;
    if (stops) {
      this.state.setState({ stops, history });
    }
  }
}
