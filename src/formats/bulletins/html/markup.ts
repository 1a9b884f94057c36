/** HTML that is safe to insert. Only the `buildMarkup` tag creates it. */
export interface Markup {
  readonly html: string;
}

type Interpolation = string | number | Markup | readonly Markup[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function toHtml(value: Interpolation): string {
  if (typeof value === 'number') {
    return String(value);
  }
  if (typeof value === 'string') {
    return value.replace(/[&<>"']/g, character => ENTITIES[character]);
  }
  return 'html' in value ? value.html : value.map(item => item.html).join('');
}

/** A template tag that escapes every interpolated string. */
export function buildMarkup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    html: literals.reduce((html, literal, index) => html + toHtml(values[index - 1]) + literal),
  };
}
