import escape from 'lodash/escape';

/** Markup that `html` built. The class is not exported, so no other code can mark a string as safe. */
class Markup {
  constructor(readonly source: string) {}
}

export type Html = Markup;

/** `null`, `undefined` and `false` render nothing, as in JSX. */
export type HtmlContent = Html | string | number | null | undefined | false | HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return content === null || content === undefined || content === false ? '' : escape(String(content));
}

/** Template tag that escapes every interpolated value, except markup from another `html` template. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return new Markup(literals.map((literal, index) => literal + serializeContent(values[index])).join(''));
}
