import { newEmail, newUser, onBothBackends, refusal, signInByCode } from './backends';

const password = 'long enough';
const SIGNED_OUT = refusal(401, 'UNAUTHENTICATED');
const WRONG_CODE = refusal(400, 'WRONG_CODE');

onBothBackends((backend) => {
  const post = (route: string, body: object) => backend.request('POST', `/auth/${route}`, { body });
  const accountOf = ({ token }: { token: string }) => backend.request('GET', '/account', { token });

  async function mailCode(email: string) {
    await post('link', { email });
    return backend.lastCode(email);
  }

  test('a mailed code makes an account, once', async () => {
    const email = newEmail();
    const body = { email, code: await mailCode(email), password, locale: 'fi' };
    expect(await post('login', body)).toMatchObject(SIGNED_OUT);

    const { user } = (await post('verify', body)).body.data;
    expect(user).toEqual({
      id: expect.any(String),
      email,
      locale: 'fi',
      doNowLimit: 5,
      isPro: false,
      proUntil: null,
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    });
    expect((await post('login', body)).body.data.user).toEqual(user);
    expect(await post('verify', body)).toMatchObject(WRONG_CODE);
  });

  test('an address and a code are taken as people type them', async () => {
    const { user } = await signInByCode(backend, { email: 'aino@example.com' });
    const email = ' Aino@Example.com ';
    await post('link', { email });
    const code = backend.lastCode('aino@example.com').replace(/^\d{4}/, '$& ');
    expect((await post('verify', { email, code })).body.data.user.id).toBe(user.id);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const email = newEmail();
    const code = await mailCode(email);
    const wrong = code === '00000000' ? '00000001' : '00000000';
    for (let tried = 0; tried < tries; tried++) {
      expect(await post('verify', { email, code: wrong })).toMatchObject(WRONG_CODE);
    }
    expect((await post('verify', { email, code })).status).toBe(status);
  });

  test('a code opens only the address that it was sent to', async () => {
    const { user } = await newUser(backend);
    const code = await mailCode(newEmail());
    expect(await post('verify', { email: user.email, code })).toMatchObject(WRONG_CODE);
  });

  test('a password has 8 characters to 72 bytes, and a bad one spends no code', async () => {
    const email = newEmail();
    const code = await mailCode(email);
    const longest = 'ä'.repeat(36);
    for (const [bad, kind] of [
      ['1234567', 'passwordTooShort'],
      [`${longest}!`, 'passwordTooLong'],
    ]) {
      expect(await post('verify', { email, code, password: bad })).toMatchObject(
        refusal(400, 'INVALID', { fields: { password: { kind } } }),
      );
    }
    expect((await post('verify', { email, code, password: longest })).status).toBe(200);
    expect(await post('login', { email, password: `${longest}!` })).toMatchObject(SIGNED_OUT);
  });

  test('no answer tells whether an address has an account', async () => {
    async function answersFor(email: string) {
      const body = { email, password: 'not the password', code: '00000000' };
      const replies = [
        await post('login', body),
        await post('verify', body),
        await post('link', body),
      ];
      return replies.map(({ status, body }) => ({ status, body }));
    }
    const { user } = await newUser(backend);
    expect(await answersFor(user.email)).toEqual(await answersFor(newEmail()));
  });

  test('an address gets five mails an hour', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 5; sent++) expect((await post('link', { email })).status).toBe(200);
    expect(await post('link', { email })).toMatchObject(
      refusal(429, 'RATE_LIMITED', { retryAfterSeconds: expect.any(Number) }),
    );
  });

  test('a new password signs the other devices out, and a plain code does not', async () => {
    const email = newEmail();
    const first = await signInByCode(backend, { email, password });
    await signInByCode(backend, { email });
    expect((await accountOf(first)).status).toBe(200);

    const changer = await signInByCode(backend, { email, password: 'a newer password' });
    expect(await accountOf(first)).toMatchObject(SIGNED_OUT);
    expect((await accountOf(changer)).status).toBe(200);
    expect(await post('login', { email, password })).toMatchObject(SIGNED_OUT);
  });

  test('a device lists the others, signs one out, and signs itself out', async () => {
    const email = newEmail();
    const phone = await signInByCode(backend, { email, deviceName: 'iPhone' });
    const laptop = await signInByCode(backend, { email, deviceName: 'Firefox' });
    const devices = (await backend.request('GET', '/account/devices', laptop)).body.data;
    const other = devices.find((device: any) => !device.isCurrent);
    expect(devices).toHaveLength(2);
    expect(other).toMatchObject({ name: 'iPhone', lastUsedAt: expect.stringMatching(/Z$/) });

    const stranger = await newUser(backend);
    expect((await stranger.call('DELETE', `/account/devices/${other.id}`)).status).toBe(404);
    expect((await accountOf(phone)).status).toBe(200);

    await backend.request('DELETE', `/account/devices/${other.id}`, laptop);
    expect(await accountOf(phone)).toMatchObject(SIGNED_OUT);
    expect((await backend.request('POST', '/auth/logout', laptop)).status).toBe(200);
    expect(await accountOf(laptop)).toMatchObject(SIGNED_OUT);
  });

  test('a user sets their language and limit, and neither Pro nor their address', async () => {
    const { user, ok, call } = await newUser(backend);
    const wanted = {
      locale: 'sv',
      doNowLimit: 3,
      isPro: true,
      proUntil: '2100-01-01T00:00:00Z',
      email: newEmail(),
    };
    const changed = await ok('PATCH', '/account', wanted);
    expect(changed).toEqual({
      ...user,
      locale: 'sv',
      doNowLimit: 3,
      updatedAt: expect.any(String),
    });
    expect(await ok('GET', '/account')).toEqual(changed);
    expect(await call('PATCH', '/account', { doNowLimit: 21 })).toMatchObject(
      refusal(400, 'INVALID', { fields: { doNowLimit: { kind: 'outOfRange', min: 1, max: 20 } } }),
    );
  });

  test('a deleted account is signed out, and its address starts afresh', async () => {
    const old = await newUser(backend);
    await old.ok('POST', '/tasks', { title: 'Gone' });
    await old.ok('DELETE', '/account');
    expect(await accountOf(old)).toMatchObject(SIGNED_OUT);

    const fresh = await signInByCode(backend, { email: old.user.email });
    expect(fresh.user.id).not.toBe(old.user.id);
    expect((await backend.request('GET', '/tasks', fresh)).body.data).toEqual([]);
  });
});
