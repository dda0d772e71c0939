import { z } from 'zod';

import { SKY_OBJECT_KINDS } from './sky-object';

export const favoriteSchema = z.object({
  id: z.string().min(1),
  objectId: z.string().min(1),
  /** The Sun and the Moon have the kind `planet`. */
  objectKind: z.enum(SKY_OBJECT_KINDS),
  addedAt: z.coerce.date(),
});

export type Favorite = z.infer<typeof favoriteSchema>;
