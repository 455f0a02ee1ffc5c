import { BO, launch, newPhone, settle } from './phone';

const LINK = 'djbeatmaking://signed-in?signInCode=a-B_9';
const PROVIDER_URL = 'http://127.0.0.1:9/authorize';

async function leaveForProvider() {
  newPhone();
  const app = launch();
  await app.resumeSignIn();
  void app.requireSignIn();
  await Promise.all([
    app.startSocialSignIn('club'),
    app.answer(200, { url: PROVIDER_URL, secret: 'kept' })
  ]);
  const [, onLink] = app.Linking.addEventListener.mock.lastCall;
  return { ...app, returnBy: (url) => onLink({ url }) };
}

test.each([LINK, `${LINK}#_=_`, LINK.replace('?', '/?')])(
  'the browser’s return by %s signs in',
  async (link) => {
    const app = await leaveForProvider();
    expect(JSON.parse(app.calls[0].body).client).toBe('app');
    expect(app.Linking.openURL).toHaveBeenCalledWith(PROVIDER_URL);
    app.returnBy(link);
    await app.answer(200, BO);
    expect(JSON.parse(app.calls[1].body)).toEqual({
      code: 'a-B_9',
      secret: 'kept'
    });
    expect(app.currentAccount()).toEqual(BO.user);
  }
);

test('another link does not use up the attempt', async () => {
  const app = await leaveForProvider();
  app.returnBy('djbeatmaking://other?signInCode=x');
  app.returnBy('djbeatmaking://signed-in?signInError=%zz');
  await settle();
  expect(app.calls).toHaveLength(1);
  app.returnBy(LINK);
  await app.answer(200, BO);
  expect(app.currentAccount()).toEqual(BO.user);
});

test('a code that came too late is explained, and Sign-in stays', async () => {
  const app = await leaveForProvider();
  app.returnBy(LINK);
  await app.answer(400, { code: 'code_expired', message: '' });
  expect(app.showToast.mock.lastCall[0]).toContain('didn’t work');
  expect(app.screen()).toBe('SignIn');
});

test('a cold start finishes an attempt of version 1 on the screen that asked, once', async () => {
  newPhone('socialAttempt');
  let app = launch(LINK);
  expect(await app.resumeSignIn()).toBe(true);
  await app.answer(200, BO);
  expect(JSON.parse(app.calls[0].body).secret).toBe('stored-secret');
  expect(app.navigationRef.getRootState().routes.slice(1)).toEqual([
    { name: 'Tabs', params: { screen: 'Community' } },
    { name: 'SignIn' }
  ]);

  app.signOut();
  app = launch(LINK);
  expect(await app.resumeSignIn()).toBe(false);
  await settle();
  expect(app.calls).toEqual([]);
});
