import { z } from 'zod/v3';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).email();

/** The three forms share one shape. This one leaves `password` empty. */
export const passwordResetSchema = z.object({ email: emailSchema, password: z.string() });

/** Any length is accepted here, because Firebase's reset page applies its own minimum. */
export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export const signUpSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
});

export type Credentials = z.infer<typeof signInSchema>;
