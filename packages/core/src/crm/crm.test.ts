import { activityIdIn, activityRef, byLongestSilence, callLink, lastContacts, mailLink } from '.';

test.each([
  ['+358 40 123 4567', 'tel:+358401234567'],
  ['+46 (0)70-174 06 05', 'tel:+46701740605'],
  ['(+34) 912 345 678', 'tel:+34912345678'],
  ['(415) 555-0134 ext. 12', 'tel:4155550134,12'],
  ['030 / 23125 042', 'tel:03023125042'],
  ['work 040 123, home 050 456', 'tel:040123'],
  ['ask Lena', null],
])('%j is dialled as %j', (phone, link) => expect(callLink(phone)).toBe(link));

test('an address adds nothing to the mail that it starts', () => {
  expect(mailLink('a?body=hi@example.com')).toBe('mailto:a%3Fbody%3Dhi@example.com');
});

test('only a follow-up names an activity', () => {
  expect([activityRef('a1'), 'mail:a1', null].map(activityIdIn)).toEqual(['a1', null, null]);
});

test('the longest silence comes first, and neither a note nor a coming meeting ends it', () => {
  const activities = [
    ['recent', 'CALL', '2027-01-05'],
    ['recent', 'EMAIL', '2026-01-05'],
    ['silent', 'MEETING', '2026-11-01'],
    ['silent', 'NOTE', '2027-01-06'],
    ['silent', 'MEETING', '2027-01-20'],
  ].map(([contactId, kind, day]) => ({ contactId, kind, occurredAt: `${day}T12:00:00.000Z` }));
  const contacts = ['never', 'recent', 'silent'].map((id) => ({ id }));
  const ordered = byLongestSilence(contacts as any, lastContacts(activities as any, '2027-01-07'));
  expect(ordered.map(({ id }) => id)).toEqual(['silent', 'recent', 'never']);
});
