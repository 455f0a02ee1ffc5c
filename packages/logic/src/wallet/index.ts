export * from './dealings';
export { addsToEntries, mergeEntries, walletOf } from './ledger';
