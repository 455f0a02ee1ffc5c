export { attachToken } from './bearer';
export { sendCode, signInWithCode } from './email';
export { deleteAccount, signOut } from './leaving';
export { requireSignIn } from './requireSignIn';
export {
  type AccountChange,
  currentAccount,
  noteAccountChanged,
  onAccountChange,
  useAccount
} from './session';
export { resumeSignIn, startSocialSignIn, useIsReturning } from './social';
