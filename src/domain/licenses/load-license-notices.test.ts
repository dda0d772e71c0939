import { loadLicenseNotices } from './load-license-notices';

it.each([
  ['d3-celestial', 'Copyright (c) 2015, Olaf Frohn'],
  ['astronomia', 'Sonia Keys'],
  ['ICU', 'UNICODE LICENSE V3'],
  ['@expo-google-fonts/amiri', 'SIL OPEN FONT LICENSE'],
  ['@expo-google-fonts/ibm-plex-sans-arabic', 'Reserved Font Name "Plex"'],
  ['Material Design Icons', 'Apache License Version 2.0'],
])('includes the notice that %s requires', (name, expectedText) => {
  const notice = loadLicenseNotices().find((entry) =>
    [entry.name, ...entry.otherNames].includes(name),
  );

  expect(notice.text).toContain(expectedText);
});
