// Removes what Node has and a phone may lack, then installs React Native's own web APIs.

const MISSING_PROPERTIES = [
  [globalThis, ['crypto', 'structuredClone', 'TextDecoder', 'ReadableStream', 'DOMException']],
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter']],
  [Intl, ['Locale', 'supportedValuesOf']],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
  [Array.prototype, ['toSorted']],
];

for (const [owner, names] of MISSING_PROPERTIES) {
  names.forEach(name => delete owner[name]);
}

require('react-native/Libraries/Core/setUpXHR');
require('react-native/Libraries/Core/setUpNavigator');

// React Native implements this one natively.
globalThis.requestIdleCallback = callback => setTimeout(callback, 0);
