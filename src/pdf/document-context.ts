import type { TFunction } from 'i18next';

import type { Company } from '@/domain/company';
import type { Timestamp } from '@/domain/time';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';

export interface DocumentOptions {
  company: Pick<Company, 'name' | 'language' | 'timeZone'>;
  exportedAt: Timestamp;
}

export interface DocumentContext extends DocumentOptions {
  t: TFunction<['pdf', 'records']>;
  formatter: Formatter;
}

/** Documents use the company's language and time zone, whatever the phone's are. */
export function createDocumentContext({ company, exportedAt }: DocumentOptions): DocumentContext {
  return {
    company,
    exportedAt,
    t: i18n.getFixedT(company.language, ['pdf', 'records']),
    formatter: createFormatter(company.language, company.timeZone),
  };
}
