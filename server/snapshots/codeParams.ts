import { CODE_LENGTH } from '@route-map/core';
import { z } from 'zod';

/** Any case. One with a character that no code has is simply a code that does not exist. */
export const codeParamsSchema = z.object({
  code: z
    .string()
    .regex(new RegExp(`^[0-9A-Za-z]{${CODE_LENGTH}}$`), `Expected ${CODE_LENGTH} letters and digits`)
    .toUpperCase(),
});
