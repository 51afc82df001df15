import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from './temporary-directory';

/** A fictional tram that runs north through three stops near Colmar. */
export const FEED_FILES = {
  'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,parent_station
south,South,48.04,7.36,
centre,Centre,48.08,7.36,
north,North,48.12,7.36,
`,
  'routes.txt': `route_id,route_short_name,route_type,route_color
r1,T1,0,AA0000
`,
  'trips.txt': `route_id,service_id,trip_id
r1,weekday,early
r1,weekday,late
`,
  'stop_times.txt': `trip_id,arrival_time,departure_time,stop_id,stop_sequence
early,6:00:00,6:00:00,south,1
early,6:07:00,6:07:00,centre,2
early,6:16:00,6:16:00,north,3
late,24:10:00,24:10:00,south,1
late,24:17:00,24:17:00,centre,2
late,24:26:00,24:26:00,north,3
`,
  'frequencies.txt': `trip_id,start_time,end_time,headway_secs
early,6:00:00,24:10:00,600
`,
  'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
weekday,1,1,1,1,1,0,0,20270104,20270131
weekend,0,0,0,0,0,1,1,20270104,20270131
`,
};

/** Writes the feed to a directory that lasts for the current test. A null override omits the file. */
export function writeFeed(overrides = {}) {
  const directory = createTemporaryDirectory();
  for (const [fileName, content] of Object.entries({ ...FEED_FILES, ...overrides })) {
    if (content !== null) {
      writeFileSync(path.join(directory, fileName), content);
    }
  }
  return directory;
}

/** Builds the override that replaces `searchValue` in one of the feed's files. */
export function editFeedFile(fileName, searchValue, replacement) {
  return { [fileName]: FEED_FILES[fileName].replaceAll(searchValue, replacement) };
}
