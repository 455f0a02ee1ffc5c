export { attachToken } from './bearer';
export { deleteAccount, signOut } from './leaving';
export { requireSignIn } from './requireSignIn';
export {
  type AccountChange,
  currentAccount,
  noteAccountChanged,
  onAccountChange,
  useAccount
} from './session';
