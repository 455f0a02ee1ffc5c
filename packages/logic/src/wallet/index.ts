export * from './dealings';
export { mergeEntries, missingEntries, walletOf } from './ledger';
