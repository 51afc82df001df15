import { isDeepStrictEqual } from 'node:util';

import type { BodyOf, ResponseOf } from '@duru/core/api/endpoint';
import type { postEdits } from '@duru/core/api/trips';
import type { Edit } from '@duru/core/edits/edit';
import { applyEdits } from '@duru/core/edits/reducer';
import { findMember } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import type { Caller } from '../accounts/caller';
import { computeAdviceDates } from '../advice/advice-dates';
import { Catalogue } from '../catalogue/catalogue';
import { ApiError } from '../http/api-error';
import { presentTrip } from './present-trip';
import { ProcessedEditsRepository, type ProcessedEdit } from './processed-edits.repository';
import { TripEvents } from './trip-events';
import { TripRecordsRepository, type TripRecord } from './trip-records.repository';
import { TripsService } from './trips.service';

type EditBatch = BodyOf<typeof postEdits>;
type BatchResult = ResponseOf<typeof postEdits>;

function selectUnprocessedEdits(edits: Edit[], processedEdits: ProcessedEdit[]): Edit[] {
  const seenIds = new Set(processedEdits.map(({ editId }) => editId));
  return edits.filter(edit => {
    const isNew = !seenIds.has(edit.id);
    seenIds.add(edit.id);
    return isNew;
  });
}

@Injectable()
export class TripEditsService {
  constructor(
    private readonly trips: TripsService,
    private readonly records: TripRecordsRepository,
    private readonly processedEdits: ProcessedEditsRepository,
    private readonly events: TripEvents,
    private readonly catalogue: Catalogue,
  ) {}

  async applyBatch(caller: Caller, tripId: string, batch: EditBatch): Promise<BatchResult> {
    let result = await this.attemptOnCachedRecord(caller, tripId, batch);
    // An attempt fails only when another request committed first, which the next attempt sees.
    while (!result) {
      const record = await this.trips.getRecord(caller, tripId);
      const processedEdits = await this.processedEdits.listProcessedEdits(
        tripId,
        record.version,
        batch.edits.map(edit => edit.id),
      );
      result = await this.attemptBatch(caller, record, batch, processedEdits);
    }
    return result;
  }

  /** Assumes that the cache is current and every edit is new. The commit verifies both. */
  private attemptOnCachedRecord(caller: Caller, tripId: string, batch: EditBatch) {
    const record = this.records.findCachedRecord(tripId);
    const isUsable =
      record?.version === batch.version &&
      !record.hasArchivedEdits &&
      findMember(record, caller.accountId);
    return isUsable ? this.attemptBatch(caller, record, batch, []) : undefined;
  }

  private async attemptBatch(
    caller: Caller,
    record: TripRecord,
    batch: EditBatch,
    processedEdits: ProcessedEdit[],
  ): Promise<BatchResult | undefined> {
    const rejected = processedEdits.flatMap(({ rejection }) => rejection ?? []);
    const edits = selectUnprocessedEdits(batch.edits, processedEdits);
    if (edits.length === 0) {
      return { version: record.version, rejected, trip: presentTrip(record, caller) };
    }
    if (batch.version !== record.version) {
      const message = `version ${batch.version} is stale; the trip is at version ${record.version}`;
      throw new ApiError('stale_version', message, {
        trip: presentTrip(record, caller),
        processedEditIds: processedEdits.map(({ editId }) => editId),
        rejected,
      });
    }

    const context = this.trips.createEditContext();
    const filledEdits = edits.map(edit => this.fillPlaceFields(edit));
    const { trip: content, rejections } = applyEdits(record.content, filledEdits, context);
    const outcomes = edits.map(({ id }) => ({
      editId: id,
      rejection: rejections.find(rejection => rejection.editId === id) ?? null,
    }));
    const adviceDates =
      content.bookings === record.content.bookings
        ? record.adviceDates
        : computeAdviceDates(content.bookings, this.catalogue);
    const changes = { content, adviceDates, updatedAt: context.now.toISOString() };
    const savedRecord = await this.records.commitEdits(record, changes, outcomes);
    if (!savedRecord) {
      return undefined;
    }

    const trip = presentTrip(savedRecord);
    await this.events.publish({ type: 'edited', trip, previousContent: record.content });
    const hasNewAdvice = caller.packKind && !isDeepStrictEqual(adviceDates, record.adviceDates);
    // A client that replayed a skipped or filled edit as it sent it would diverge.
    const isReplayable = batch.edits.every((edit, index) => edit === filledEdits[index]);
    return {
      version: savedRecord.version,
      rejected: [...rejected, ...rejections],
      trip: hasNewAdvice || !isReplayable ? presentTrip(savedRecord, caller) : undefined,
    };
  }

  /** Lets a client add a guide place by `placeId` alone. */
  private fillPlaceFields(edit: Edit): Edit {
    if (edit.type !== 'addScheduleItem' || !edit.item.placeId) {
      return edit;
    }
    const place = this.catalogue.findPlace(edit.item.placeId);
    return place ? { ...edit, item: { lat: place.lat, lon: place.lon, ...edit.item } } : edit;
  }
}
