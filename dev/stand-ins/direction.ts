import type { Direction } from '@/domain/language';
import type { DirectionService } from '@/services/direction.service';

/** As on a phone, the direction is fixed at launch and a change reloads the app. */
export function createDirectionStandIn(reloadApp: () => void): DirectionService {
  let launchDirection: Direction | undefined;

  return {
    applyDirection: (direction) => {
      launchDirection ??= direction;
      if (direction !== launchDirection) reloadApp();
      return Promise.resolve();
    },
  };
}
