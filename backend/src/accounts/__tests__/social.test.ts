import { sessionSchema } from 'shared';

import {
  callerOf,
  MINUTE_MS,
  onEachDatabase,
  refusal
} from '../../__tests__/support/backend';
import { startProvider } from '../../__tests__/support/provider';

const PUBLIC_URL = 'https://beats.example.com';
const PEOPLE = {
  verified: { email: 'Ada@example.com', email_verified: true },
  unverified: { email: 'ada@example.com', email_verified: false },
  lookalike: { email: '\u212Aim@example.com', email_verified: true },
  private: {}
};
const spent = refusal(400, 'code_expired');

onEachDatabase(({ start, onCleanUp }) => {
  async function setUp() {
    const provider = await startProvider(
      PEOPLE,
      `${PUBLIC_URL}/auth/social/callback`
    );
    onCleanUp(provider.stop);
    // Email sign-in runs on a second backend, since a public one prints no codes.
    const local = await start();
    const backend = await start({ ...local.env, ...provider.env, PUBLIC_URL });
    const { guest } = backend;
    async function goAway(person, extra = {}) {
      const request = { provider: 'club', client: 'app', ...extra };
      const { body } = await guest.post('/auth/social/start', request);
      const { pathname, search } = await provider.browse(body.url, person);
      return { secret: body.secret, callback: pathname + search };
    }
    async function comeBack({ secret, callback }) {
      const { location } = (await guest.get(callback)).headers;
      const code = new URL(location, PUBLIC_URL).searchParams.get('signInCode');
      return { secret, code, location };
    }
    const finish = (proof) => guest.post('/auth/social/finish', proof);
    const signInAs = async (person) =>
      (await finish(await comeBack(await goAway(person)))).body;
    return { ...backend, local, provider, goAway, comeBack, finish, signInAs };
  }

  it('offers only the providers that are configured', async () => {
    const { guest, local } = await setUp();
    const offered = async (caller) =>
      (await caller.get('/auth/options')).body.providers;
    expect(await offered(guest)).toEqual([{ id: 'club', name: 'Club' }]);
    expect(await offered(local.guest)).toEqual([]);
    expect(
      await guest.post('/auth/social/start', {
        provider: 'other',
        client: 'app'
      })
    ).toMatchObject(refusal(404, 'not_found'));
  });

  it('signs a person in to the same account each time, even with no email', async () => {
    const { url, signInAs } = await setUp();
    const first = sessionSchema.parse(await signInAs('private'));
    expect((await callerOf(url, first.token).get('/me')).body).toEqual(
      first.user
    );
    expect((await signInAs('private')).user).toEqual(first.user);
  });

  it('joins an existing account only on a verified email', async () => {
    const { local, signInAs } = await setUp();
    const ada = await local.signIn('ada@example.com');
    const kim = await local.signIn('kim@example.com');
    expect((await signInAs('unverified')).user.id).not.toBe(ada.id);
    expect((await signInAs('lookalike')).user.id).not.toBe(kim.id);
    expect((await signInAs('verified')).user.id).toBe(ada.id);
  });

  it("keeps an address's owner out of an account that merely claimed it", async () => {
    const { local, signInAs } = await setUp();
    const { user } = await signInAs('unverified');
    expect((await local.signIn('ada@example.com')).id).not.toBe(user.id);
  });

  it('returns to the app or the preview, whatever address the caller offers', async () => {
    const { goAway, comeBack } = await setUp();
    const returnTo = 'https://elsewhere.example.com';
    const app = await comeBack(await goAway('private', { returnTo }));
    expect(app.location).toBe(
      `djbeatmaking://signed-in?signInCode=${app.code}`
    );
    const web = await comeBack(
      await goAway('private', { client: 'web', returnTo })
    );
    expect(web.location).toBe(`/?signInCode=${web.code}`);
  });

  it("takes a code once, soon, and only with its own attempt's secret", async () => {
    const { goAway, comeBack, finish, wait, dump } = await setUp();
    const mine = await comeBack(await goAway('private'));
    const late = await comeBack(await goAway('private'));
    expect(await dump()).not.toMatch(new RegExp(`${mine.code}|${mine.secret}`));
    expect(await finish({ ...mine, secret: late.secret })).toMatchObject(spent);
    expect((await finish(mine)).status).toBe(200);
    expect(await finish(mine)).toMatchObject(spent);
    wait(2 * MINUTE_MS);
    expect(await finish(late)).toMatchObject(spent);
  });

  it('answers a callback once', async () => {
    const { guest, goAway, comeBack } = await setUp();
    const away = await goAway('private');
    await comeBack(away);
    expect(await guest.get(away.callback)).toMatchObject(spent);
  });

  it('tells the app when the person cancels, or the provider refuses the code', async () => {
    const { goAway, comeBack } = await setUp();
    const cancelled = await comeBack(await goAway(''));
    expect(cancelled.location).toMatch(/\?signInError=cancelled$/);
    const { callback } = await goAway('private');
    const failed = await comeBack({
      callback: callback.replace('code=', 'code=x')
    });
    expect(failed.location).toMatch(/\?signInError=failed$/);
  });

  it('says so when the provider is down', async () => {
    const { guest, provider } = await setUp();
    await provider.stop();
    expect(
      await guest.post('/auth/social/start', {
        provider: 'club',
        client: 'app'
      })
    ).toMatchObject(refusal(503, 'provider_unavailable'));
  });
});
