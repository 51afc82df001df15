import type { BrowseFilters } from '@duru/core/api/browse';
import type { Estimate } from '@duru/core/estimate/estimate';
import { seasonSchema } from '@duru/core/time/dates';
import { tripTypeSchema } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';

interface EstimateRow {
  sequenceNumber: number;
  content: Estimate;
}

const LIST_ESTIMATES_SQL = `
  SELECT listed.sequence_number AS "sequenceNumber", listed.content
  FROM unnest($1::text[]) AS seasons (season), unnest($2::text[]) AS trip_types (trip_type),
  LATERAL (
    SELECT estimate.sequence_number, estimate.content
    FROM estimates estimate
    WHERE estimate.season = seasons.season AND estimate.trip_type = trip_types.trip_type
      AND NOT estimate.is_partial AND estimate.sequence_number < $3
      AND (SELECT deleted_at FROM trips WHERE id = estimate.trip_id) IS NULL
      AND NOT EXISTS (
        SELECT FROM estimates newer
        WHERE newer.trip_id = estimate.trip_id AND NOT newer.is_partial
          AND newer.sequence_number > estimate.sequence_number
      )
    ORDER BY estimate.sequence_number DESC LIMIT $4
  ) listed
  ORDER BY listed.sequence_number DESC LIMIT $4`;

@Injectable()
export class BrowseRepository {
  constructor(private readonly database: Database) {}

  /**
   * Each live trip's latest complete estimate, newest first. It reads one short index range for
   * each pair of season and trip type, so its cost does not depend on the table's size.
   */
  listEstimates(
    { season, tripType }: BrowseFilters,
    limit: number,
    beforeSequenceNumber = Number.MAX_SAFE_INTEGER,
  ): Promise<EstimateRow[]> {
    return this.database.query<EstimateRow>(LIST_ESTIMATES_SQL, [
      season ? [season] : seasonSchema.options,
      tripType ? [tripType] : tripTypeSchema.options,
      beforeSequenceNumber,
      limit,
    ]);
  }
}
