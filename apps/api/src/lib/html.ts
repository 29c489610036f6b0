import escapeHtml from 'escape-html';

/** Markup that is safe to embed as it is. Only the `html` tag creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | Html[] | null;

/** Template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) };
}

function renderValue(value: HtmlValue): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}
