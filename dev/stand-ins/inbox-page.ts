import { createServer } from 'node:http';
import type { Mail } from '@icc/ports';
import escape from 'escape-html';
import type { Inbox } from './inbox';

const article = ({ to, subject, html }: Mail) => `
  <h2 dir="auto">${escape(subject)}</h2>
  <p>To ${escape(to)}</p>
  <iframe
    title="${escape(subject)}"
    sandbox="allow-popups allow-popups-to-escape-sandbox"
    srcdoc="${escape(`<base target="_blank">${html}`)}"
  ></iframe>`;

const page = (messages: Mail[]) => `<!doctype html>
  <html lang="en">
  <title>Inbox</title>
  <style>
    body { max-width: 680px; margin: 32px auto; padding: 0 16px; font-family: system-ui }
    h2 { margin: 32px 0 0; font-size: 18px }
    iframe { width: 100%; height: 340px; border: 0 }
  </style>
  <h1>Inbox</h1>
  <p>Mail from the development server arrives here and goes no further. Reload to see more.</p>
  ${messages.slice(0, 30).map(article).join('')}`;

export const serveInbox = ({ messages }: Inbox) =>
  createServer((request, response) => {
    const wantsJson = request.url === '/messages.json';
    response.setHeader('content-type', wantsJson ? 'application/json' : 'text/html; charset=utf-8');
    response.end(wantsJson ? JSON.stringify(messages) : page(messages));
  });
