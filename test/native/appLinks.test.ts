import { startTestServer } from '../support';

const FINGERPRINT = Array(32).fill('AB').join(':');

async function wellKnownFiles(settings: Record<string, string>) {
  const server = await startTestServer({ settings });
  const download = async (name: string) => {
    const response = await fetch(`${server.url}/.well-known/${name}`);
    return response.ok ? response.json() : response.status;
  };
  return Promise.all(['apple-app-site-association', 'assetlinks.json'].map(download)).finally(
    server.close,
  );
}

test('the server vouches for the iOS app, for the sign-in link alone', async () => {
  const details = [{ appIDs: ['ABCDE12345.app.fourmost'], components: [{ '/': '/sign-in' }] }];
  expect(await wellKnownFiles({ APPLE_TEAM_ID: 'ABCDE12345' })).toEqual([
    { applinks: { details } },
    404,
  ]);
});

test('the server vouches for the Android app, however its fingerprints were pasted', async () => {
  const ANDROID_CERT_SHA256 = `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`;
  expect(await wellKnownFiles({ ANDROID_CERT_SHA256 })).toMatchObject([
    404,
    [
      {
        target: {
          package_name: 'app.fourmost',
          sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
        },
      },
    ],
  ]);
});
