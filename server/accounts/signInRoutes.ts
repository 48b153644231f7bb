import {
  ApiError,
  createWrongCredentialsError,
  sessionSchema,
  signInBodySchema,
  signUpBodySchema,
} from '@sconce/core/api';
import { users } from '../database/schema';
import { RATE_LIMITED } from '../http/routes';
import type { Routes } from '../http/routes';
import { createSession, hashPassword, verifyCredentials } from './credentials';

export const signInRoutes: Routes = async (app, { database }) => {
  app.post(
    '/auth/sign-up',
    { ...RATE_LIMITED, schema: { body: signUpBodySchema, response: { 200: sessionSchema } } },
    async ({ body }) => {
      const [user] = await database
        .insert(users)
        .values({ email: body.email, passwordHash: await hashPassword(body.password) })
        .onConflictDoNothing()
        .returning();
      if (!user)
        throw new ApiError(
          409,
          'email_taken',
          'That email already has an account. Sign in instead.',
        );
      return createSession(database, user.id);
    },
  );

  app.post(
    '/auth/sign-in',
    { ...RATE_LIMITED, schema: { body: signInBodySchema, response: { 200: sessionSchema } } },
    async ({ body }) => {
      const user = await verifyCredentials(database, body.email, body.password);
      if (!user) throw createWrongCredentialsError();
      return createSession(database, user.id);
    },
  );
};
