import { parseSource } from '.';

test.each([
  ['GOOGLE', 'https://mail.google.com/mail/?authuser=a%40b.example#all/19b7'],
  ['GOOGLE', 'https://www.google.com/calendar/event?eid=abc'],
  ['MICROSOFT', 'https://outlook.office365.com/owa/?ItemID=AA%3D&viewmodel=ReadMessageItem'],
  ['MICROSOFT', 'https://outlook.live.com/owa/?itemid=AA&exvsurl=1&path=/calendar/item'],
  ['MICROSOFT', 'https://outlook.office365.com/calendar/item/AAMk-A%2Fb%3D'],
])('%s’s page %s opens', (provider, url) => {
  expect(parseSource(`mail:id:${url}`)).toEqual({ kind: 'mail', id: 'id', provider, url });
});

test.each([
  'javascript:alert(1)//https://mail.google.com/mail/',
  'http://mail.google.com/mail/',
  'https://mail.google.com.elsewhere.example/mail/',
  'https://mail.google.com@elsewhere.example/mail/',
  'https://elsewhere.example\\@mail.google.com/mail/',
  'https://elsewhere.example/?https://mail.google.com/mail/',
  'https://www.google.com/url?q=https://elsewhere.example',
  'https://www.google.com/calendar/event/../../url?q=https://elsewhere.example',
  'https://outlook.office.com/owa/redir.aspx?URL=https://elsewhere.example',
  'https://outlook.office.com/calendar/item/%2e%2e',
  'https://mail.google.com/mail/?a\nb',
])('%j does not', (url) => {
  expect(parseSource(`event:id:${url}`)).toBeNull();
});

test.each([null, '', 'activity:1', 'https://mail.google.com/mail/'])(
  '%j is no mail or event',
  (ref) => {
    expect(parseSource(ref)).toBeNull();
  },
);
