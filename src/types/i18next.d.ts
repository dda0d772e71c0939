import type englishStrings from '@assets/locales/en/app.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}
