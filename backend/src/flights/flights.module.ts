import { Module } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { IntercityRouter } from '../legs/intercity-router';
import { LegsModule } from '../legs/legs.module';
import { AirportFinder } from './airport-finder';
import { FlightTimetable, loadFlightTimetable } from './flight-timetable';

@Module({
  imports: [LegsModule],
  providers: [
    { provide: FlightTimetable, inject: [Catalogue], useFactory: loadFlightTimetable },
    {
      provide: AirportFinder,
      inject: [Catalogue, FlightTimetable, IntercityRouter],
      useFactory: (catalogue: Catalogue, timetable: FlightTimetable, router: IntercityRouter) =>
        new AirportFinder(catalogue, timetable, router),
    },
  ],
  exports: [FlightTimetable, AirportFinder],
})
export class FlightsModule {}
