require('fast-check').configureGlobal({ seed: 1448 });

// Hermes lacks these constructors, so code that depends on one must fail in tests too.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'supportedValuesOf',
  'Locale',
]) {
  delete Intl[name];
}
