import unescape from 'lodash/unescape';

import { buildCompany, buildTime } from './factories';

export const DOCUMENT_OPTIONS = { company: buildCompany(), exportedAt: buildTime('21:00') };

/** Returns the text that a reader sees in a document, with one space between cells. */
export function extractText(html: string) {
  const text = html.slice(html.indexOf('<body>')).replace(/<[^>]*>/g, ' ');
  return unescape(text).replace(/\s+/g, ' ');
}
