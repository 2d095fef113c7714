import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { describeError } from '@/i18n/describe-error';

/** Says why the listed records may be incomplete or out of date. */
export function PartialListNotice({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  if (!query.error || query.isFetchNextPageError) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t(query.data ? 'common:loadState.stale' : 'list.localOnly')}
      message={describeError(query.error)}
      onPress={query.refetch}
      className="mx-4 mt-2"
    />
  );
}
