import { disk, DOCUMENTS } from '../../testing/disk';
import { ADA, BO, launch, newPhone, phone, settle } from './phone';

let app;
let changes;

beforeEach(() => {
  newPhone('session');
  app = launch();
  changes = [];
  app.onAccountChange((change) => changes.push(change));
});

test('a session of version 1 is there at once, from a folder that backups skip', async () => {
  const path = `${DOCUMENTS}/no-backup`;
  expect(app.currentAccount()).toEqual(ADA.user);
  expect(app.createMMKV).toHaveBeenCalledWith({ id: 'session', path });
  await settle();
  expect(disk.unbacked).toContain(path);
});

test('a damaged session is a signed-out one, and sends no token', async () => {
  phone.storage.set('session', '{"v":1,"data":{"token":7}}');
  app = launch();
  expect(app.currentAccount()).toBeNull();
  expect((await app.get('/feed')).headers).not.toHaveProperty('authorization');
});

test('the token goes to the backend, even when a whole address is asked for', async () => {
  const { url, headers } = await app.get('http://127.0.0.1:9/feed');
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:8080\//);
  expect(headers.authorization).toBe(`Bearer ${ADA.token}`);
});

test('a call is given 10 s, and its timeout ends no session', async () => {
  const call = await app.get('/me');
  call.timeOut();
  await settle();
  expect(call.timeoutMs).toBe(10_000);
  expect((await call.outcome).kind).toBe('unreachable');
  expect(app.currentAccount()).toEqual(ADA.user);
});

test('a 401 clears the token for good and opens Sign-in, once for many calls', async () => {
  app.navigationRef.navigate('Community');
  for (const call of [await app.get('/feed'), await app.get('/wallet')]) {
    call.answer(401);
    await settle();
    expect((await call.outcome).status).toBe(401);
  }
  expect(changes).toEqual([
    { account: null, previous: ADA.user, reason: 'signedOut' }
  ]);
  expect(app.screen()).toBe('SignIn');
  expect(launch().currentAccount()).toBeNull();
});

test.each(['Pads', 'Level', 'Lesson', 'TutorialVideo'])(
  'a 401 in the background leaves %s in front',
  async (screen) => {
    app.navigationRef.navigate(screen);
    await app.get('/wallet');
    await app.answer(401);
    expect(app.currentAccount()).toBeNull();
    expect(app.screen()).toBe(screen);
    expect(app.showToast).toHaveBeenCalledWith(
      expect.stringContaining('signed out')
    );
  }
);

test('a late 401 for an old token leaves the newer session alone', async () => {
  const late = await app.get('/wallet');
  app.signOut();
  await app.signInAs(BO);
  late.answer(401);
  await settle();
  expect(app.currentAccount()).toEqual(BO.user);
  expect(app.showToast).not.toHaveBeenCalled();
});

test('signing out tells the backend, and does not wait for it', async () => {
  app.signOut();
  expect(app.currentAccount()).toBeNull();
  await settle();
  expect(app.calls[0].url).toMatch(/sign-out$/);
  expect(app.calls[0].headers.authorization).toBe(`Bearer ${ADA.token}`);
  app.calls[0].timeOut();
  await settle();
  expect(launch().currentAccount()).toBeNull();
});

test('an account is left as deleted only once the backend has deleted it', async () => {
  const refused = expect(app.deleteAccount()).rejects.toThrow();
  await app.answer(500);
  await refused;
  expect(changes).toEqual([]);
  await Promise.all([app.deleteAccount(), app.answer(204)]);
  expect(changes).toEqual([
    { account: null, previous: ADA.user, reason: 'deleted' }
  ]);
});

test('a new handle is kept, but not one of another account', () => {
  app.noteAccountChanged({ ...ADA.user, handle: 'lovelace' });
  app.noteAccountChanged(BO.user);
  expect(changes).toEqual([]);
  expect(launch().currentAccount().handle).toBe('lovelace');
});

test('requireSignIn says whether Sign-in closed with an account', async () => {
  expect(await app.requireSignIn()).toBe(true);
  app.signOut();
  const declined = app.requireSignIn();
  app.navigationRef.goBack();
  expect(await declined).toBe(false);
  const both = Promise.all([app.requireSignIn(), app.requireSignIn()]);
  await app.signInAs(BO);
  app.navigationRef.goBack();
  expect(await both).toEqual([true, true]);
  expect(app.screen()).toBe('Library');
});
