import kept from '../__fixtures__/latency-offset-v1.json';

function launchWith(text) {
  jest.resetModules();
  if (text) require('../../keyValue').mainArea().set('latency-offset', text);
  return require('..').latencyOffsetMs.get();
}

it('opens what version 1 stored', () => {
  expect(launchWith(JSON.stringify(kept))).toBe(180);
});

it.each([undefined, '{"v":1,"da', '{"v":1,"data":90000}'])(
  'is 0 when what is stored is %s',
  (text) => expect(launchWith(text)).toBe(0)
);
