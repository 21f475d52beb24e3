import { html } from '../html';

test('escapes an interpolated string', () => {
  expect(String(html`<p>${'felt <usual & "tired"'}</p>`)).toBe(
    '<p>felt &lt;usual &amp; &quot;tired&quot;</p>',
  );
});

test('keeps nested markup', () => {
  expect(String(html`<p>${[html`<b>1</b>`, html`<b>2</b>`]}</p>`)).toBe(
    '<p><b>1</b><b>2</b></p>',
  );
});

test('renders zero, and omits null and false', () => {
  expect(String(html`<p>${[0, null, false]}</p>`)).toBe('<p>0</p>');
});
