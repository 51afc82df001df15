/** The date of `instant` in the phone's time zone. */
export function getDeviceDate(instant: Date): string {
  return new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()))
    .toISOString()
    .slice(0, 10);
}
