/** Archives that arrive whole, with the listed size and hash, and still must be refused. */
import { MANIFEST_FILE, MAX_UNPACKED_BYTES } from 'shared';

import { toneFlac } from './flac';
import type { Contents } from '.';

function editManifest(contents: Contents, changes: object) {
  const manifest = JSON.parse(Buffer.from(contents[MANIFEST_FILE]).toString());
  contents[MANIFEST_FILE] = Buffer.from(
    JSON.stringify({ ...manifest, ...changes })
  );
}

const DAMAGED = /arrived damaged/;

export const SPOILT_ARCHIVES: [
  fault: string,
  toast: RegExp,
  spoil: (contents: Contents) => void
][] = [
  ['a missing sample', DAMAGED, (all) => delete all['b.flac']],
  [
    'a cut-off sample',
    DAMAGED,
    (all) => (all['b.flac'] = all['b.flac'].subarray(0, -1000))
  ],
  [
    'a sample shorter than stated',
    DAMAGED,
    (all) => (all['b.flac'] = toneFlac(880, 4800))
  ],
  [
    'a sample that is not audio',
    DAMAGED,
    (all) => (all['a.flac'] = Buffer.from('not audio'))
  ],
  [
    'a path that escapes the folder',
    DAMAGED,
    (all) => (all['../../../escaped.flac'] = all['a.flac'])
  ],
  [
    'a manifest that points out of the folder',
    DAMAGED,
    (all) =>
      editManifest(all, {
        samples: { '../a.flac': { frames: 1, channels: 1 } }
      })
  ],
  ['no manifest', DAMAGED, (all) => Reflect.deleteProperty(all, MANIFEST_FILE)],
  [
    'another pack’s manifest',
    DAMAGED,
    (all) => editManifest(all, { packId: 'another' })
  ],
  [
    'a later format',
    /needs a newer version/,
    (all) => editManifest(all, { formatVersion: 2 })
  ],
  [
    'more than the limit once unpacked',
    /over the 200 MB limit/,
    (all) => (all['zeros.flac'] = new Uint8Array(MAX_UNPACKED_BYTES))
  ]
];
