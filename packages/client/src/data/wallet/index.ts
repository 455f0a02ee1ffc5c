export { unlockPack } from './sync';
export {
  addToWallet,
  currentWallet,
  useWallet,
  walletOwner
} from './walletStore';
