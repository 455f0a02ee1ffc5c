/** Loads every module that declares a key-value format, so that none can lack a sample. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { STORED_SAMPLES } from '../../testing/storedSamples';

jest.mock('../../audio', () => ({}));
jest.mock('../../components', () => ({}));
jest.mock('../../lib/crashReports', () => ({}));

const SOURCE = join(__dirname, '../..');
const DECLARATION = /\bstored(Value|Collection)(<.*>)?\(/g;
const read = (file) => readFileSync(join(SOURCE, file), 'utf8');

const keyValue = require('../keyValue');
const { mainArea, storedValue } = keyValue;
const spies = ['storedValue', 'storedCollection'].map((name) =>
  jest.spyOn(keyValue, name)
);
const declarations = readdirSync(SOURCE, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file) && !/__tests__|keyValue/.test(file))
  .flatMap((file) => (read(file).match(DECLARATION) ?? []).map(() => file));
for (const file of declarations) require(join(SOURCE, file));
const formats = spies.flatMap((spy) =>
  spy.mock.calls.map(([format]) => format)
);

const formatKeyOf = ({ key }) => key.split('/')[0];

it('finds each format declared once, as its module loads', () => {
  expect(new Set(formats.map(({ key }) => key)).size).toBe(declarations.length);
});

it('has a sample of every format, and of no other', () => {
  expect(new Set(STORED_SAMPLES.map(formatKeyOf))).toEqual(
    new Set(formats.map(({ key }) => key))
  );
});

it.each(STORED_SAMPLES)(
  'opens the sample of $key with nothing lost',
  (sample) => {
    const format = formats.find(({ key }) => key === formatKeyOf(sample));
    mainArea().set(format.key, sample.text);
    expect(storedValue(format).read()).toEqual(JSON.parse(sample.text).data);
  }
);
