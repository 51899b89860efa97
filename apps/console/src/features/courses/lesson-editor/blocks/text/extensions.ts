import { Extension } from '@tiptap/react';
import StarterKit from '@tiptap/starter-kit';
import { withRealLists } from './word-lists';

const Pasting = Extension.create({
  name: 'pasting',
  // A lesson has no line breaks inside a paragraph, so each pasted line becomes a paragraph.
  transformPastedHTML: (html) => withRealLists(html).replace(/<br\b[^>]*>/gi, '<p>'),
});

/** Only what a lesson's text can hold. Anything else is pasted as its words. */
export const extensions = [
  Pasting,
  StarterKit.configure({
    blockquote: false,
    code: false,
    codeBlock: false,
    hardBreak: false,
    horizontalRule: false,
    link: false,
    strike: false,
    trailingNode: false,
    underline: false,
    // The lesson has one history, for its text and everything else.
    undoRedo: false,
  }),
];
