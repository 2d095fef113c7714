import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { ListSkeleton } from './Skeleton';

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, offline and error states. Loaded data stays visible when a refetch fails. */
export function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = query;
  if (data === undefined) return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  return (
    <>
      {error ? (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('loadState.stale')}
          onPress={refetch}
          className="mx-4 my-2"
        />
      ) : null}
      {children(data)}
    </>
  );
}
