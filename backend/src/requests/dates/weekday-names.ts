/** From Monday, like `getWeekdayIndex`. */
export const WEEKDAYS = [
  /\bmon(?:days?)?\b|월(?:요일|욜)/,
  /\btue(?:s|sdays?)?\b|화(?:요일|욜)/,
  /\bwed(?:s|nesdays?)?\b(?! (?:like|love|rather|prefer))|수(?:요일|욜)/,
  /\bthu(?:rs?|rsdays?)?\b|목(?:요일|욜)/,
  /\bfri(?:days?)?\b|금(?:요일|욜)/,
  /\bsat(?:urdays?)?\b|토(?:요일|욜)/,
  /(?<!the )\bsun\b|\bsundays?\b|일(?:요일|욜)/,
];

export const WEEKEND = /\bweekend\b|주말/;
export const WEEKEND_INDEXES = [5, 6] as const;
