import type { Language } from '@plotling/contract';
import type { FastifyReply } from 'fastify';
import { html, type Html } from '../lib/html';

export interface WebPage {
  language: Language;
  title: string;
  content: Html;
  /** Additional elements for `<head>`. */
  head?: Html;
  /** A photo that replaces the mascot and the landscape. */
  coverUrl?: string | null;
}

/** Sends a server-rendered page in the app's look. */
export function sendWebPage(reply: FastifyReply, page: WebPage): FastifyReply {
  const document = html`<!doctype html>
    <html lang="${page.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · Plotling</title>
        <link rel="icon" href="/assets/mascot.png" />
        <link rel="stylesheet" href="/assets/page.css" />
        ${page.head ?? null}
      </head>
      <body>
        <header class="${page.coverUrl ? 'cover' : ''}">
          <p class="wordmark">Plotling</p>
          <img src="${page.coverUrl ?? '/assets/mascot.png'}" alt="" width="128" height="128" />
        </header>
        <main>
          <h1 dir="auto">${page.title}</h1>
          ${page.content}
        </main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(document.markup);
}
