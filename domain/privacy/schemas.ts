import { z } from 'zod/v3';

import { idSchema, titleSchema } from '@/domain/records/fieldSchemas';

export const MAX_ALIAS_COUNT = 20;
export const MAX_FORMER_NAME_COUNT = 20;

/** The fields that clients and sponsors share. */
export const listedNameSchema = z.object({
  id: idSchema,
  name: titleSchema,
  aliases: z.array(titleSchema).max(MAX_ALIAS_COUNT),
  /** Earlier values of `name`. Older tasks and diaries still contain them. */
  formerNames: z.array(titleSchema).max(MAX_FORMER_NAME_COUNT),
});

export const clientSchema = listedNameSchema.extend({
  codeName: z.string().regex(/^Client-[A-Z]{1,4}$/),
});

export type ListedName = z.infer<typeof listedNameSchema>;
export type Client = z.infer<typeof clientSchema>;
