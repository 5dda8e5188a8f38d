import { outlineOf } from '.';

test.each([
  [
    '\n\n# Launch **plan**\n\n- [x] Book [the venue](https://a.example)\n> Soon',
    'Launch plan',
    'Book the venue Soon',
  ],
  ['#1 in file_name_here: 2 * 3 * 4', '#1 in file_name_here: 2 * 3 * 4', ''],
  ['Title\r\n=====\r\nText', 'Title', 'Text'],
  ['```js\nrun()\n```', 'run()', ''],
  ['  \n', '', ''],
])('%j is listed by its first line', (body, title, preview) => {
  expect(outlineOf(body)).toEqual({ title, preview });
});
