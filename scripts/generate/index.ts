/** Rebuilds every file in assets/data. The output depends only on the sources and the lock file. */
import { generateCities } from './cities';
import { generateConstellations } from './constellations';
import { generateEphemeris } from './ephemeris';
import { generateLicenses } from './licenses';
import { generateMansions } from './mansions';
import { generateMilkyWay } from './milky-way';
import { generateNamedStars } from './named-stars';
import { generateOtherStarNames } from './other-star-names';
import { generateRegions } from './regions';
import { generateStars, readStars } from './stars';
import { generateUmmAlQura } from './umm-al-qura';

generateEphemeris();
generateUmmAlQura();
generateCities();
generateRegions();
generateMilkyWay();
generateLicenses();

const stars = readStars();
generateStars(stars);
generateNamedStars(stars);
generateOtherStarNames();
generateConstellations(stars);
generateMansions(stars);
