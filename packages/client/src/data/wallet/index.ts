export { addToWallet, unlockPack, useWallet } from './walletStore';
