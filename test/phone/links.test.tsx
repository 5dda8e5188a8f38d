import { CONSENT_RETURN } from '@fourmost/core';
import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { taskIn } from '../browser/matrix';
import { tap, type } from './gestures';
import { receiveLink } from './links';
import { LOGIN, renderApp } from './renderApp';

const offer = taskIn('DO_NOW', 'Send the offer', { notes: 'With the new prices' });
const roadmap = taskIn('PLAN', 'Draft the roadmap');
const intents = [offer, roadmap];

const heading = (name: string) => screen.findByRole('heading', { name });

test('links open their screens from a cold start and while the app runs', async () => {
  const services = {
    loadMicrophone: async () => ({ requestPermission: async () => false }) as never,
  };
  await renderApp({ intents, services, pro: true, link: `fourmost://tasks/${offer.id}` });
  await screen.findByText('With the new prices');
  await tap('Back');

  for (const [path, name] of [
    ['quadrants/PLAN', 'Plan'],
    ['review', 'Review'],
    ['voice', 'Voice capture'],
  ]) {
    await receiveLink(`fourmost://${path}`);
    expect(await heading(name!)).toBeOnTheScreen();
  }
  await receiveLink('fourmost://quadrants/NOWHERE');
  await receiveLink(`${CONSENT_RETURN.app}?code=1&state=2`);
  await heading('Voice capture');

  await receiveLink('fourmost://');
  await receiveLink(`fourmost://tasks/${randomUUID()}`);
  await screen.findByText('That task no longer exists.');
  await screen.findByRole('button', { name: 'Do Now 1/5' });
});

test('a link that arrives over a draft loses none of it', async () => {
  await renderApp({ intents, link: 'fourmost://tasks/new' });
  await type('Title', 'Half a thought');
  await receiveLink('fourmost://tasks/new');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half a thought');

  await receiveLink(`fourmost://tasks/${offer.id}/edit`);
  await heading('Edit task');
  await type('Title', 'Send the final offer');
  await tap(/^Due date/);
  await receiveLink(`fourmost://tasks/${roadmap.id}/edit`);
  await screen.findByDisplayValue('Draft the roadmap');
  await tap('Close');
  await tap(/^Tomorrow/);

  await receiveLink('fourmost://');
  await tap('Keep editing');
  expect(await screen.findByDisplayValue('Send the final offer')).toBeOnTheScreen();
});

test('a link waits through a sign-in by the mailed link, and is followed once', async () => {
  const link = `fourmost://tasks/${offer.id}`;
  const { server } = await renderApp({ intents, signedIn: false, link });
  await tap('Email me a sign-in link');
  await heading('Sign-in link');
  await type('Email', LOGIN.email);
  await tap('Send code');
  await screen.findByLabelText('Code');

  const fragment = new URLSearchParams({ email: LOGIN.email, code: server.lastCode(LOGIN.email) });
  await receiveLink(`https://fourmost.test/sign-in#${fragment}`);
  await screen.findByText(`You are signing in as ${LOGIN.email}.`);
  await tap('Sign in');
  await screen.findByText('With the new prices');

  await receiveLink('fourmost://settings');
  await tap('Sign out');
  await heading('Sign out?');
  await tap('Sign out');
  await type('Email', LOGIN.email);
  await type('Password', LOGIN.password);
  await tap('Sign in');
  expect(await screen.findByRole('button', { name: 'Do Now 1/5' })).toBeOnTheScreen();
});
