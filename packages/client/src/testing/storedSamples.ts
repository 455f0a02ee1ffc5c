/** A sample of every key-value format, by its key, as the text that a release stored. */
import smallValues from '../data/__fixtures__/small-values-v1.json';
import latency from '../data/latency/__fixtures__/latency-offset-v1.json';
import packs from '../data/packs/__fixtures__/stored-v1.json';
import posts from '../data/posts/__fixtures__/stored-v1.json';
import takes from '../data/takes/__fixtures__/stored-v1.json';
import tutorials from '../data/tutorials/__fixtures__/stored-v1.json';
import wallet from '../data/wallet/__fixtures__/wallet.v1.json';
import receipt from '../lib/__fixtures__/remove-ads-receipt.v1.json';
import hint from '../screens/Pads/__fixtures__/hint-v1.json';
import tuning from '../screens/Pads/__fixtures__/tuning-v1.json';

export const STORED_SAMPLES = Object.entries({
  ...smallValues,
  ...packs,
  ...posts,
  ...takes,
  ...hint,
  ...tuning,
  tutorials,
  'latency-offset': latency,
  'remove-ads-receipt': receipt,
  'wallet/ben': wallet
}).map(([key, value]) => ({
  key,
  text: typeof value === 'string' ? value : JSON.stringify(value)
}));
