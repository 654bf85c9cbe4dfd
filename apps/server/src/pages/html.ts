import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type HtmlValue = string | Html | readonly Html[];

function convertToMarkup(value: HtmlValue): string {
  if (typeof value === 'string') return escapeHtml(value);
  return 'markup' in value ? value.markup : value.map(convertToMarkup).join('');
}

/** A template tag that escapes every interpolated string. Editors and Prettier recognise it by this name. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(convertToMarkup)) };
}
