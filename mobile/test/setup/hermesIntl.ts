// Hermes lacks these APIs, so code that depends on them must also fail under Node.
const MISSING_INTL_APIS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const name of MISSING_INTL_APIS) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
