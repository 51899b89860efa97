import { Editor } from '@tiptap/react';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { fromDocument, toDocument } from './document';
import { extensions } from './extensions';

const editor = new Editor({ extensions });
afterAll(() => editor.destroy());

function pasted(html) {
  editor.commands.setContent(toDocument([]));
  editor.view.pasteHTML(html, new Event('paste'));
  return fromDocument(editor.getJSON());
}

const lines = (rich) =>
  rich.map(({ style, spans }) => `${style}: ${spans.map(({ text }) => text).join('')}`);

test('any text comes back from the editor with every character and style', () => {
  const mark = fc.constant(true);
  const span = fc.record(
    { text: fc.string({ unit: 'grapheme' }), bold: mark, italic: mark },
    { requiredKeys: ['text'] },
  );
  const paragraph = fc.record({
    style: fc.constantFrom('body', 'heading', 'bullet', 'numbered'),
    spans: fc.array(span, { maxLength: 4 }),
  });
  // The editor merges neighbouring spans that look the same.
  const byCharacter = (rich) =>
    rich.map(({ style, spans }) => [
      style,
      spans.flatMap(({ text, ...marks }) => [...text].map((character) => [character, marks])),
    ]);

  const survives = fc.property(fc.array(paragraph, { minLength: 1 }), (rich) => {
    editor.commands.setContent(toDocument(rich), { errorOnInvalidContent: true });
    expect(byCharacter(fromDocument(editor.getJSON()))).toEqual(byCharacter(rich));
  });
  fc.assert(survives, { seed: 19 });
});

test('a paste keeps bold and italic, and only the words of other formatting', () => {
  expect(pasted('<p><b>a</b><i>b</i><u>c</u><a href="/">d</a><script>e</script></p>')).toEqual([
    {
      style: 'body',
      spans: [{ text: 'a', bold: true }, { text: 'b', italic: true }, { text: 'cd' }],
    },
  ]);
});

test("Word's lists become lists, without their typed bullets and numbers", () => {
  const item = (marker, text) =>
    `<p style="mso-list:l0 level1"><span style="mso-list:Ignore">${marker}&nbsp;</span>${text}</p>`;
  const html = `<p>Sounds</p>${item('·', 'ba')}${item('o', 'ta')}${item('1.', 'Listen')}`;
  expect(lines(pasted(html))).toEqual([
    'body: Sounds',
    'bullet: ba',
    'bullet: ta',
    'numbered: Listen',
  ]);
});

test('pasted line breaks and inner lists keep their lines', () => {
  const html = '<p>one<br>two</p><ul><li>three<ol><li>four</li></ol></li></ul>';
  expect(lines(pasted(html))).toEqual([
    'body: one',
    'body: two',
    'bullet: three',
    'numbered: four',
  ]);
});
