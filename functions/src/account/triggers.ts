import { createCallable } from '../core/triggers';
import { deleteAccountHandler } from './deleteAccount';

export const deleteAccount = createCallable(deleteAccountHandler);
