import { html } from './html';

it('escapes markup in text', () => {
  expect(html`<p>${'<img src=x onerror=alert(1)>'}</p>`.source).toBe(
    '<p>&lt;img src=x onerror=alert(1)&gt;</p>',
  );
});

it('escapes quotes in an attribute', () => {
  expect(html`<p title="${'" onclick="'}"></p>`.source).toBe('<p title="&quot; onclick=&quot;"></p>');
});

it('escapes text once in nested templates and lists', () => {
  expect(html`<p>${[html`<b>${'A&B'}</b>`, '<']}</p>`.source).toBe('<p><b>A&amp;B</b>&lt;</p>');
});

it('renders zero, but not null, undefined or false', () => {
  expect(html`${[0, null, undefined, false]}`.source).toBe('0');
});
