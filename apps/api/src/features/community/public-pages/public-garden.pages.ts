import {
  APP_SCHEME,
  getLocaleTag,
  type Language,
  type Post,
  type VisitedGarden,
} from '@plotling/contract';
import type { WebPage } from '../../../http/web-page';
import { html, type Html } from '../../../lib/html';
import { getTranslator } from '../../../lib/translate';

export interface PublicGardenView {
  garden: VisitedGarden;
  posts: Post[];
  /** The owner's, as the posts are. */
  language: Language;
  timeZone: string;
  previewImageUrl: string;
}

export function renderGardenPage(view: PublicGardenView): WebPage {
  const { garden, posts, language } = view;
  const translate = getTranslator(language, 'gardenPage');
  const rating = translate('rating', { average: garden.ratingAvg, count: garden.ratingCount });
  return {
    language,
    title: garden.name,
    coverUrl: garden.coverUrl,
    head: renderHead(view),
    content: html`<p><bdi>${garden.ownerName}</bdi> · ${garden.townName}</p>
      <ul class="facts">
        ${garden.ratingCount > 0 ? html`<li>★ ${rating}</li>` : null}
        <li>${translate('followers', { count: garden.followerCount })}</li>
      </ul>
      ${renderUserText(garden.description)}
      <a class="button" href="${APP_SCHEME}://gardens/${garden.id}">${translate('openApp')}</a>
      <h2>${translate('latestPosts')}</h2>
      ${posts.length === 0 ? html`<p>${translate('noPosts')}</p>` : null}
      ${posts.map((post) => renderPost(post, view))}`,
  };
}

export function renderErrorPage(language: Language, errorKey: 'notFound' | 'failure'): WebPage {
  const translate = getTranslator(language, 'gardenPage');
  return {
    language,
    title: translate(`${errorKey}Title`),
    content: html`<p>${translate(errorKey)}</p>`,
  };
}

/** `noindex` keeps search engines from holding a copy after the garden turns private. */
function renderHead({ garden, previewImageUrl }: PublicGardenView): Html {
  return html`<link rel="stylesheet" href="/assets/garden.css" />
    <meta name="robots" content="noindex" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Plotling" />
    <meta property="og:title" content="${garden.name}" />
    <meta property="og:description" content="${garden.description || garden.townName}" />
    <meta property="og:url" content="${garden.shareUrl}" />
    <meta property="og:image" content="${previewImageUrl}" />
    <meta name="twitter:card" content="${garden.cover ? 'summary_large_image' : 'summary'}" />`;
}

function renderPost(post: Post, { language, timeZone }: PublicGardenView): Html {
  const kindLabel = getTranslator(language, 'gardenPage')(`kind.${post.kind}`);
  const date = new Date(post.createdAt).toLocaleDateString(getLocaleTag(language), {
    dateStyle: 'medium',
    timeZone,
  });
  const images = post.photos.map(
    ({ url }) => html`<img src="${url}" alt="${kindLabel}" loading="lazy" />`,
  );
  return html`<article>
    <div class="post-heading">
      <h3>${kindLabel}</h3>
      <time datetime="${post.createdAt}">${date}</time>
    </div>
    ${images.length > 0 ? html`<div class="photos">${images}</div>` : null}
    ${renderVideo(post.video)} ${renderUserText(post.text)}
  </article>`;
}

function renderVideo(video: Post['video']): Html | null {
  if (!video) return null;
  const { url, posterUrl } = video;
  return html`<video
    src="${url}"
    poster="${posterUrl}"
    preload="none"
    controls
    playsinline
  ></video>`;
}

function renderUserText(text: string): Html | null {
  return text === '' ? null : html`<p class="user-text" dir="auto">${text}</p>`;
}
