import { text } from 'node:stream/consumers';
import { userSchema } from 'shared';
import { SMTPServer } from 'smtp-server';

import {
  callerOf,
  DAY_MS,
  MINUTE_MS,
  onEachDatabase,
  refusal
} from '../../__tests__/support/backend';

const email = 'ada@example.com';
const spent = refusal(400, 'code_expired');
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

onEachDatabase(({ start, onCleanUp }) => {
  async function startSmtp() {
    const mails = [];
    const server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, done) =>
        done(password === 'p@ss' ? null : new Error('No'), { user: username }),
      async onData(stream, { envelope }, done) {
        const to = envelope.rcptTo.map(({ address }) => address);
        mails.push({
          from: envelope.mailFrom.address,
          to,
          text: await text(stream)
        });
        done();
      }
    });
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    onCleanUp(() => new Promise((resolve) => server.close(resolve)));
    const { port } = server.server.address();
    const urlWith = (password) =>
      `smtp://beats:${encodeURIComponent(password)}@127.0.0.1:${port}`;
    return { mails, urlWith };
  }

  async function withCode(env) {
    const backend = await start(env);
    const ask = (address = email) =>
      backend.guest.post('/auth/email/start', { email: address });
    const enter = (code) =>
      backend.guest.post('/auth/email/finish', { email, code });
    const asked = await ask();
    return { ...backend, ask, enter, asked, code: backend.codes.get(email) };
  }

  it('mails a code that signs in, and prints nothing', async () => {
    const { mails, urlWith } = await startSmtp();
    const { asked, enter, codes } = await withCode({
      SMTP_URL: urlWith('p@ss'),
      MAIL_FROM: 'Beats <hello@example.com>'
    });
    expect(asked.body).toEqual({ codeDelivery: 'mail' });
    expect(mails).toMatchObject([{ from: 'hello@example.com', to: [email] }]);
    const [, code] = /code is (\d{6})/.exec(mails[0].text);
    expect(userSchema.parse((await enter(code)).body.user).handle).toMatch(
      /^dj_\d+$/
    );
    expect(codes.size).toBe(0);
  });

  it('says so when the mail server refuses', async () => {
    const { urlWith } = await startSmtp();
    const { asked } = await withCode({ SMTP_URL: urlWith('wrong') });
    expect(asked).toMatchObject(refusal(503, 'mail_unavailable'));
  });

  it('uses the console when serving on loopback with no mail server', async () => {
    const { asked, code, guest } = await withCode();
    expect(asked.body).toEqual({ codeDelivery: 'console' });
    expect((await guest.get('/auth/options')).body.codeDelivery).toBe(
      'console'
    );
    expect(code).toMatch(/^\d{6}$/);
  });

  it.each([
    { HOST: '0.0.0.0' },
    { PUBLIC_URL: 'https://beats.example.com' },
    { PROXY_HOPS: '1' }
  ])('never prints a code with %j', async (env) => {
    const { asked, codes, guest } = await withCode(env);
    expect(asked).toMatchObject(refusal(503, 'mail_unavailable'));
    expect((await guest.get('/auth/options')).body.codeDelivery).toBeNull();
    expect(codes.size).toBe(0);
  });

  it('finds the same account however the address is typed', async () => {
    const { signIn, ask, enter, codes } = await withCode();
    const { id } = await signIn(email);
    await ask('  Ada@Example.COM ');
    expect((await enter(codes.get(email))).body.user.id).toBe(id);
  });

  it.each([
    '',
    'ada',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com'
  ])('refuses %j as an address', async (address) => {
    const { ask } = await withCode();
    expect(await ask(address)).toMatchObject(refusal(400, 'invalid_request'));
  });

  it('takes a code once, even when it is sent three times at once', async () => {
    const { enter, code } = await withCode();
    const answers = await Promise.all([enter(code), enter(code), enter(code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('lets a code expire after ten minutes', async () => {
    const { enter, code, wait } = await withCode();
    wait(10 * MINUTE_MS);
    expect(await enter(code)).toMatchObject(spent);
  });

  it('forgives a typo', async () => {
    const { enter, code } = await withCode();
    expect(await enter(otherThan(code))).toMatchObject(
      refusal(400, 'wrong_code')
    );
    expect((await enter(code)).status).toBe(200);
  });

  it('judges five guesses at most, however many arrive at once', async () => {
    const { enter, code } = await withCode();
    const answers = await Promise.all(
      Array.from({ length: 12 }, () => enter(otherThan(code)))
    );
    expect(
      answers.filter(({ body }) => body.code === 'wrong_code')
    ).toHaveLength(5);
    expect(await enter(code)).toMatchObject(spent);
  });

  it('limits codes to an address across backends, and says how long to wait', async () => {
    const first = await withCode();
    const second = await withCode(first.env);
    for (const backend of [first, second, first]) await backend.ask();
    const { status, body, headers } = await second.ask();
    expect({ status, body }).toMatchObject(refusal(429, 'rate_limited'));
    expect(headers['retry-after']).toBe(String(body.retryAfterSeconds));
    expect((await second.ask('bo@example.com')).status).toBe(200);
    second.wait(body.retryAfterSeconds * 1000);
    expect((await second.ask()).status).toBe(200);
  });

  it('limits how many addresses one caller mails, by the address that the proxy saw', async () => {
    const { urlWith } = await startSmtp();
    const { guest, store } = await start({
      SMTP_URL: urlWith('p@ss'),
      PROXY_HOPS: '1'
    });
    const askFrom = (chain, name) =>
      guest.post(
        '/auth/email/start',
        { email: `${name}@example.com` },
        { 'x-forwarded-for': chain }
      );
    await askFrom('192.0.2.1', 'a');
    await store.db.updateTable('rate_windows').set({ uses: 100 }).execute();
    expect((await askFrom('192.0.2.9, 192.0.2.1', 'b')).status).toBe(429);
    expect((await askFrom('192.0.2.2', 'b')).status).toBe(200);
  });

  it('stores neither codes nor tokens', async () => {
    const { code, enter, dump } = await withCode();
    expect(await dump()).not.toMatch(new RegExp(`\\b${code}\\b`));
    const { token } = (await enter(code)).body;
    expect(await dump()).not.toContain(token);
  });

  it('signs out one phone and leaves the other signed in', async () => {
    const { signIn } = await start();
    const [phone, tablet] = [await signIn(email), await signIn(email)];
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect(await phone.get('/me')).toMatchObject(refusal(401, 'unauthorized'));
    expect((await tablet.get('/me')).status).toBe(200);
  });

  it('refuses a dead token, also where a guest is welcome', async () => {
    const { url, signIn, wait } = await start();
    const ada = await signIn(email);
    wait(365 * DAY_MS);
    expect((await ada.get('/feed')).status).toBe(401);
    expect((await callerOf(url, 'made-up').get('/feed')).status).toBe(401);
  });
});
