import { RADIANS_PER_DEGREE } from '@/domain/astronomy/angles';
import type { CompassSample } from '@/domain/compass/compass-reading';

import type { Scenario } from '../scenario/scenario';

const SAMPLE_INTERVAL_MS = 50;
const FIELD_COMPONENT_UT = { normal: 32, interference: 141 };

/** The sensors of a phone that lies face up, in a field inclined at 45°. */
export function createSensorsStandIn(scenario: Scenario) {
  let { compass, magneticHeadingDeg } = scenario;
  let subscriberCount = 0;

  function createSample(componentUt: number): CompassSample {
    const headingRad = magneticHeadingDeg * RADIANS_PER_DEGREE;
    return {
      magneticField: {
        x: -componentUt * Math.sin(headingRad),
        y: componentUt * Math.cos(headingRad),
        z: -componentUt,
      },
      acceleration: { x: 0, y: 0, z: 1 },
    };
  }

  return {
    subscribeToCompass: (listener: (sample: CompassSample) => void) => {
      subscriberCount++;
      const timer = setInterval(() => {
        if (compass !== 'missing') listener(createSample(FIELD_COMPONENT_UT[compass]));
      }, SAMPLE_INTERVAL_MS);
      return () => {
        subscriberCount--;
        clearInterval(timer);
      };
    },
    getSubscriberCount: () => subscriberCount,
    setCompass: (nextCompass: Scenario['compass']) => {
      compass = nextCompass;
    },
    setMagneticHeading: (headingDeg: number) => {
      magneticHeadingDeg = headingDeg;
    },
  };
}
