import { DAY_MS } from '@fourmost/core';
import { UnsecuredJWT } from 'jose';
import { chainUnder, newRoot, signWith } from '../fakes/stores/certificates';
import { appleTransaction } from '../fakes/stores/wireFormats';
import { present, server, stores, tierOf } from './shop';

const flawed = (flaws: Parameters<typeof chainUnder>[1]) => (payload: object) =>
  signWith(chainUnder(stores.root, flaws), payload);

const FORGERIES: Record<string, (payload: object) => string | Promise<string>> = {
  'is not a signature at all': (payload) => JSON.stringify(payload),
  'is unsigned': (payload) => new UnsecuredJWT({ ...payload }).encode(),
  'has another root': (payload) => signWith(chainUnder(newRoot()), payload),
  'lists the true root over an intermediate that another signed': flawed({
    intermediate: { issuer: newRoot() },
  }),
  'has a leaf that another signed': flawed({ leaf: { issuer: chainUnder(newRoot())[1] } }),
  'has a developer’s certificate for its leaf': flawed({ leaf: { marker: undefined } }),
  'has an intermediate meant for something else': flawed({ intermediate: { marker: undefined } }),
  'has an intermediate that may not issue': flawed({ intermediate: { isAuthority: false } }),
  'was signed after its leaf expired': flawed({
    leaf: { notAfter: new Date(Date.now() - DAY_MS) },
  }),
  'has a short chain': (payload) => signWith(stores.chain.slice(0, 2), payload),
  'lists the true chain but is signed with another key'(payload) {
    const [leaf, ...rest] = stores.chain;
    return signWith([{ ...leaf, privateKey: newRoot().privateKey }, ...rest], payload);
  },
  async 'was changed after signing'(payload) {
    const [header, , signature] = (
      await signWith(stores.chain, { ...payload, productId: 'stickers' })
    ).split('.');
    const [, changed] = (await signWith(stores.chain, payload)).split('.');
    return [header, changed, signature].join('.');
  },
  'is another app’s': (payload) => signWith(stores.chain, { ...payload, bundleId: 'app.other' }),
  'comes from local testing': (payload) =>
    signWith(stores.chain, { ...payload, environment: 'Xcode' }),
};

test.each(Object.entries(FORGERIES))(
  'an Apple transaction that %s grants nothing',
  async (_, forge) => {
    const account = await server.createAccount();
    const proof = await forge(appleTransaction(stores.sell('apple', account.user.id)));

    expect(await present(account, 'apple', proof)).toBe('invalid');
    expect(await tierOf(account)).toBe('free');
    expect(stores.traffic.lookUps).toBe(0);
  },
);

test('a transaction signed before its leaf expired still counts', async () => {
  const account = await server.createAccount();
  const proof = await flawed({ leaf: { notAfter: new Date(Date.now() - DAY_MS) } })({
    ...appleTransaction(stores.sell('apple', account.user.id)),
    signedDate: Date.now() - 2 * DAY_MS,
  });
  expect(await present(account, 'apple', proof)).toBe('granted');
});
