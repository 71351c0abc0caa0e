import { Router } from 'express';
import { getUserId } from '../auth/authenticate.js';
import type { Dependencies } from '../dependencies.js';
import { deleteAccount } from './queries.js';

export function createAccountRouter({ database }: Dependencies): Router {
  // Succeeds for an account that is already deleted, so a retry resolves a lost response.
  return Router().delete('/', async (_request, response) => {
    await deleteAccount(database, getUserId(response));
    response.status(204).end();
  });
}
