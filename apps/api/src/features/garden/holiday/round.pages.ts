import { getLocaleTag, type Language } from '@plotling/contract';
import type { WebPage } from '../../../http/web-page';
import { html, type Html } from '../../../lib/html';
import { getTranslator, type Translate } from '../../../lib/translate';
import type { RoundItem } from './round.rules';
import type { Round, RoundUpdate } from './round.service';

interface RoundView extends Round {
  path: string;
  language: Language;
  translate: Translate;
}

/** A longer round shows each zone as one row that opens. */
const MAX_EXPANDED_ITEM_COUNT = 5;

const HEAD = html`<link rel="stylesheet" href="/assets/holiday.css" />
  <meta name="robots" content="noindex, nofollow" />`;

export function renderRoundPage(round: Round, path: string, language: Language): WebPage {
  const translate = getTranslator(language, 'holiday');
  const view = { ...round, path, language, translate };
  const zones = [...groupByZone(view)];
  return {
    language,
    title: translate('title'),
    head: HEAD,
    content: html`<p>${translate('intro')}</p>
      <nav aria-label="${translate('days')}">
        ${round.dates.map((date) => renderDayLink(date, view))}
      </nav>
      <p class="status" role="status">${describeProgress(view)}</p>
      ${zones.map(([zone, items], index) => renderZone(zone, items, `zone-${index}`, view))}
      <footer>
        <p>${translate('confidential')}</p>
        <p>${translate('weatherCredit')}</p>
      </footer>`,
  };
}

export function renderRoundErrorPage(
  language: Language,
  errorKey: 'invalidLink' | 'failure',
): WebPage {
  const translate = getTranslator(language, 'holiday');
  return {
    language,
    title: translate(`${errorKey}.title`),
    head: HEAD,
    content: html`<p>${translate(`${errorKey}.message`)}</p>`,
  };
}

function describeProgress({ items, date, today, translate }: RoundView): string {
  const dueItems = items.filter((item) => item.state !== 'skipped');
  if (dueItems.length === 0) return translate('nothingDue');
  if (date !== today) return translate('preview');
  const count = dueItems.filter((item) => item.state === 'open').length;
  return count === 0 ? translate('allDone') : translate('remaining', { count });
}

/** Zones and their items in alphabetical order. The zone '' holds the items without one. */
function groupByZone({ items, language }: RoundView): Map<string, RoundItem[]> {
  const { compare } = new Intl.Collator(language, { numeric: true });
  const sortedItems = items.toSorted(
    (first, second) =>
      compare(getZone(first), getZone(second)) ||
      compare(joinPlantNames(first), joinPlantNames(second)) ||
      compare(first.taskId ?? '', second.taskId ?? ''),
  );
  const zones = new Set(sortedItems.map(getZone));
  return new Map(
    [...zones].map((zone) => [zone, sortedItems.filter((item) => getZone(item) === zone)]),
  );
}

function getZone({ action, plants }: RoundItem): string {
  return action === 'protect' ? '' : (plants[0]?.zone ?? '');
}

function joinPlantNames({ plants }: RoundItem): string {
  return [...new Set(plants.map((plant) => plant.name))].join(', ');
}

function renderDayLink(date: string, view: RoundView): Html {
  const formatDate = (options: Intl.DateTimeFormatOptions) =>
    new Date(date).toLocaleDateString(getLocaleTag(view.language), { ...options, timeZone: 'UTC' });
  const weekday = date === view.today ? view.translate('today') : formatDate({ weekday: 'short' });
  return html`<a
    id="day-${date}"
    href="?date=${date}&language=${view.language}#day-${date}"
    aria-current="${date === view.date ? 'date' : 'false'}"
  >
    <strong>${weekday}</strong> ${formatDate({ day: 'numeric', month: 'short' })}
  </a>`;
}

function renderZone(zone: string, items: RoundItem[], anchor: string, view: RoundView): Html {
  const openItems = items.filter((item) => item.state === 'open');
  const canCompleteAll = view.date === view.today && openItems.length > 1;
  const button = html`<button class="complete-all">${view.translate('completeAll')}</button>`;
  const isStarted = openItems.length > 0 && items.some((item) => item.state === 'done');
  const isExpanded = isStarted || view.items.length <= MAX_EXPANDED_ITEM_COUNT;
  const names = [...new Set(items.map(joinPlantNames))].join(', ');
  const isFinished = openItems.length === 0;
  return html`<section id="${anchor}" class="${isFinished ? 'finished' : 'open'}">
    <details ${isExpanded ? 'open' : null}>
      <summary>
        <h2 dir="auto">${zone || view.translate('noZone')}</h2>
        ${isFinished ? null : html`<span class="count">${String(openItems.length)}</span>`}
        <span class="names" dir="auto">${names}</span>
      </summary>
      <ul>
        ${items.map((item, index) => renderItem(item, `${anchor}-${index}`, view))}
      </ul>
    </details>
    ${canCompleteAll ? renderForm('complete', openItems, anchor, button, view) : null}
  </section>`;
}

function renderItem(item: RoundItem, anchor: string, view: RoundView): Html {
  const { translate } = view;
  const [plant] = item.plants;
  const names = joinPlantNames(item);
  const action = translate(`actions.${item.action}`);
  const isDone = item.state === 'done';
  const canToggle = view.date === view.today && item.state !== 'skipped';
  const isDisabled = isDone && !view.undoableTaskIds.some((id) => id === item.taskId);
  const checkbox = html`<button
    role="checkbox"
    aria-checked="${String(isDone)}"
    aria-label="${action}: ${names}"
    ${isDisabled ? 'disabled' : null}
  ></button>`;
  const picture = plant?.photoId
    ? html`<img src="${view.path}/plants/${plant.id}/photo" alt="${plant.name}" loading="lazy" />`
    : html`<img class="sprite" src="/assets/mascot.png" alt="" />`;
  const adjustment = item.adjustment && translate(`adjustments.${item.adjustment}`);
  return html`<li id="${anchor}" class="${item.state}">
    ${picture}
    <div class="texts">
      <strong dir="auto">${names}</strong>
      ${item.state === 'skipped' ? null : html`<span>${action}</span>`}
      ${adjustment ? html`<span class="adjustment">${adjustment}</span>` : null}
    </div>
    ${canToggle ? renderForm(isDone ? 'undo' : 'complete', [item], anchor, checkbox, view) : null}
  </li>`;
}

/** The redirect after the POST inherits `anchor`, so the visitor stays at the same row. */
function renderForm(
  action: RoundUpdate['action'],
  items: RoundItem[],
  anchor: string,
  button: Html,
  { language }: RoundView,
): Html {
  return html`<form method="post" action="?language=${language}#${anchor}">
    <input type="hidden" name="action" value="${action}" />
    <input type="hidden" name="taskIds" value="${items.map((item) => item.taskId).join(',')}" />
    ${button}
  </form>`;
}
