export { deleteAccountHandler } from './deleteAccount';
