/** Catalogue content whose files are just their own names: the backend never looks inside. */
export function packBundle(id, { edition = 1, ...listing } = {}) {
  return {
    listing: {
      id,
      name: `Pack ${id}`,
      description: 'Dark and driving.',
      genre: 'techno',
      bpm: 128,
      priceCoins: 0,
      sourceType: 'pack',
      presetIds: [`${id}-1`],
      presetNames: ['One'],
      ...listing
    },
    archiveZip: Buffer.from(`archive ${id} ${edition}`),
    coverJpeg: Buffer.from(`cover ${id} ${edition}`),
    previewMp3: Buffer.from(`preview ${id} ${edition}`)
  };
}

export function tutorialListing(id, fields = {}) {
  return {
    id,
    level: 'beginner',
    kind: 'interactive',
    title: `Lesson ${id}`,
    summary: '',
    presetId: 'night-1',
    chart: [{ timeMs: 0, pad: 0, scene: 0 }],
    backing: [],
    ...fields
  };
}
