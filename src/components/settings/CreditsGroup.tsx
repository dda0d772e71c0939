import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { SettingsGroup } from './SettingsGroup';
import { UntranslatedText } from './UntranslatedText';

/** The attributions of docs/data-sources.md. */
const CREDITS = [
  {
    topic: 'stars',
    sources: [
      'ESA, The Hipparcos and Tycho Catalogues',
      'Anderson and Francis, XHIP',
      'd3-celestial (BSD-3-Clause)',
      'KStars',
    ],
  },
  {
    topic: 'constellations',
    sources: [
      'International Astronomical Union',
      'Olaf Frohn, d3-celestial (BSD-3-Clause)',
      'José R. Vieira, Milky Way Outline Catalog',
      'Don Cross, Astronomy Engine (MIT)',
    ],
  },
  {
    topic: 'orbits',
    sources: [
      'Bretagnon and Francou, VSOP87',
      'Chapront and Francou, ELP/MPP02',
      'astronomia (MIT)',
      'US Naval Observatory',
    ],
  },
  {
    topic: 'heritage',
    sources: [
      'Ibn Qutayba, Kitāb al-Anwā’ (OpenITI)',
      'IAU Working Group on Star Names',
      'Khalid al-Ajaji, Stellarium sky cultures',
      'Elmalılı Hamdi Yazır',
    ],
  },
  {
    topic: 'cities',
    sources: ['GeoNames, geonames.org (CC BY 4.0)', 'creativecommons.org/licenses/by/4.0'],
  },
  {
    topic: 'regions',
    sources: [
      'Unicode CLDR (Unicode-3.0)',
      'IANA Time Zone Database',
      'moment-timezone (MIT)',
      'country-coder (ISC)',
    ],
  },
  { topic: 'calendar', sources: ['KACST', 'ICU, © Unicode, Inc. (Unicode-3.0)'] },
  {
    topic: 'compass',
    sources: ['NOAA and British Geological Survey, World Magnetic Model 2025', 'magvar (MIT)'],
  },
  {
    topic: 'fonts',
    sources: [
      'IBM Plex, © IBM Corp. (OFL-1.1)',
      'Amiri, © The Amiri Project Authors (OFL-1.1)',
      'Pictogrammers, Material Design Icons (Apache-2.0)',
    ],
  },
] as const;

export function CreditsGroup() {
  const { t } = useTranslation();

  return (
    <SettingsGroup title={t('about.credits.title')} hasIcons={false}>
      {CREDITS.map(({ topic, sources }) => (
        <View key={topic} accessible className="gap-0.5 px-3.5 py-3">
          <AppText>{t(`about.credits.${topic}`)}</AppText>
          <UntranslatedText>{sources.join('; ')}</UntranslatedText>
        </View>
      ))}
    </SettingsGroup>
  );
}
