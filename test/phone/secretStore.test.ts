import { createSecretStore } from '../../apps/mobile/services/secrets/secretStore';
import { MemoryStorage } from '../fakes/device/MemoryStorage';

const mockKeychain = { entries: new Map<string, string>(), writesLeft: Infinity };

jest.mock('expo-secure-store', () => {
  function check(key: string, value = '') {
    if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048) throw new Error('Refused.');
    if (mockKeychain.writesLeft-- <= 0) throw new Error('The app was killed.');
    return mockKeychain.entries;
  }
  return {
    getItemAsync: async (key: string) => mockKeychain.entries.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => check(key, value).set(key, value),
    deleteItemAsync: async (key: string) => check(key).delete(key),
  };
});

const KEY = 'user.7.mail.åsa+work@example.se';

beforeEach(() => mockKeychain.entries.clear());

test('keeps a long value whole under any key, and leaves no part of it behind', async () => {
  const storage = new MemoryStorage();
  const long = `a${'🔑'.repeat(3000)}\nend`;
  await createSecretStore(storage).setMany([[KEY, long]]);

  const secrets = createSecretStore(storage);
  expect(await secrets.getMany([KEY, 'other'])).toEqual([long, null]);
  await Promise.all([secrets.setMany([[KEY, 'short']]), secrets.setMany([['other', 'too']])]);
  expect(await secrets.getMany(await secrets.keys())).toEqual(['short', 'too']);
  expect([...mockKeychain.entries.values()].join()).not.toContain('🔑');

  await secrets.removeMany([KEY, 'other']);
  expect(mockKeychain.entries.size).toBe(0);
});

test('a write cut short at any point leaves the old value or the new', async () => {
  const [old, next] = ['o'.repeat(1800), 'n'.repeat(1200)];
  const found = new Set<string | null>();
  for (let writes = 0; writes < 12; writes++) {
    const secrets = createSecretStore(new MemoryStorage());
    await secrets.setMany([[KEY, old]]);
    mockKeychain.writesLeft = writes;
    await secrets.setMany([[KEY, next]]).catch(() => undefined);
    mockKeychain.writesLeft = Infinity;
    found.add((await secrets.getMany([KEY]))[0]!);
  }
  expect([...found]).toEqual([old, next]);
});

test('a new install wipes what the last one left, even if its first try fails', async () => {
  await createSecretStore(new MemoryStorage()).setMany([[KEY, 'x'.repeat(3000)]]);

  const reinstalled = createSecretStore(new MemoryStorage());
  mockKeychain.writesLeft = 0;
  await expect(reinstalled.getMany([KEY])).rejects.toThrow('killed');
  mockKeychain.writesLeft = Infinity;
  expect(await reinstalled.getMany([KEY])).toEqual([null]);
  expect(mockKeychain.entries.size).toBe(0);
});
