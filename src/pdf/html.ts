import escape from 'lodash/escape';

/** Markup that `html` built. The class is not exported, so no other code can mark a string as safe. */
class Markup {
  constructor(readonly source: string) {}
}

export type Html = Markup;

/** `null`, `undefined` and `false` render nothing, as in JSX. */
export type HtmlNode = Html | string | number | null | undefined | false | HtmlNode[];

function serializeNode(node: HtmlNode): string {
  if (node instanceof Markup) return node.source;
  if (Array.isArray(node)) return node.map(serializeNode).join('');
  return node === null || node === undefined || node === false ? '' : escape(String(node));
}

/** Template tag that escapes every interpolated value, except markup from another `html` template. */
export function html(literals: TemplateStringsArray, ...values: HtmlNode[]): Html {
  return new Markup(literals.map((literal, index) => literal + serializeNode(values[index])).join(''));
}
