import { z } from 'zod';

export const favoriteSchema = z.object({
  id: z.string().min(1),
  objectId: z.string().min(1),
  /** The Sun and the Moon have the kind `planet`. */
  objectKind: z.enum(['star', 'planet', 'constellation', 'mansion']),
  addedAt: z.coerce.date(),
});

export type Favorite = z.infer<typeof favoriteSchema>;
