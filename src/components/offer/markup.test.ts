import { html } from './markup';

test('escapes text in elements and attributes', () => {
  const text = `Zażółć & <Syn> "x" 'y'`;
  const escapedText = 'Zażółć &amp; &lt;Syn&gt; &quot;x&quot; &#39;y&#39;';

  expect(html`<p title="${text}">${text}</p>`.source).toBe(
    `<p title="${escapedText}">${escapedText}</p>`,
  );
});

test('escapes the text in a list once, and keeps nested markup', () => {
  expect(html`${['<', html`<b>${'&'}</b>`]}`.source).toBe('&lt;<b>&amp;</b>');
});

test('omits false, null and undefined but prints zero', () => {
  expect(html`${[false, null, undefined, 0]}`.source).toBe('0');
});
