import { renderHook } from '@testing-library/react-native';

import { mainArea } from '../../../data/keyValue';
import storedValues from '../../../data/packs/__fixtures__/stored-v1.json';

test('a filter and used presets of version 1 open', () => {
  for (const [key, value] of Object.entries(storedValues)) {
    mainArea().set(key, JSON.stringify(value));
  }
  const { useChoices } = require('../filterState');
  const { useUsedPresetIds } = require('../../../data/packs/usedPresets');
  expect(useChoices.getState()).toEqual(storedValues['library-filter'].data);
  expect(renderHook(useUsedPresetIds).result.current).toEqual(['afterglow-2']);
});
