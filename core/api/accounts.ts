import { z } from 'zod';
import { typedCodeSchema } from './codes';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  // Aborting keeps long input from the pattern below, whose cost is quadratic.
  .max(254, { error: 'That email address is too long.', abort: true })
  .regex(/^[^\s@,;<>"\p{C}]+@[^\s@,;<>"\p{C}]+\.[^\s@,;<>"\p{C}]+$/u, 'Enter your email address.');

const passwordSchema = z.string().max(200, 'Use 200 characters or fewer.');
const existingPasswordSchema = passwordSchema.min(1, 'Enter your password.');
const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters.');

export const signInBodySchema = z.object({ email: emailSchema, password: existingPasswordSchema });
export const signUpBodySchema = z.object({ email: emailSchema, password: newPasswordSchema });
export type Credentials = z.infer<typeof signInBodySchema>;

export const sessionSchema = z.object({ token: z.string(), userId: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const profileReplySchema = z.object({ userId: z.string(), email: z.string() });
export type AccountProfile = z.infer<typeof profileReplySchema>;

export const changePasswordBodySchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordBody = z.infer<typeof changePasswordBodySchema>;

export const requestResetBodySchema = z.object({ email: emailSchema });

export const resetPasswordBodySchema = z.object({
  email: emailSchema,
  code: typedCodeSchema,
  newPassword: newPasswordSchema,
});
export type ResetPasswordBody = z.infer<typeof resetPasswordBodySchema>;

export const deleteAccountBodySchema = z.object({ password: existingPasswordSchema });

export const authOptionsSchema = z.object({ canResetPassword: z.boolean() });
export type AuthOptions = z.infer<typeof authOptionsSchema>;
