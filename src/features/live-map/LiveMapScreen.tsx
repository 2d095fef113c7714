import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { TabHeader } from '@/components/TabHeader';
import { Tag } from '@/components/Tag';
import { useShareInviteCode } from '@/features/company/invite-code-actions';
import { useIsOnline } from '@/platform/use-is-online';

import { FleetOverview } from './FleetOverview';
import { useLiveState } from './use-live-state';

function ConnectionTag({ isConnected }: { isConnected: boolean }): ReactNode {
  const { t } = useTranslation('liveMap');
  const isOnline = useIsOnline();

  if (isConnected) return <Tag dot size="large" tone="success" label={t('connection.live')} />;
  if (isOnline) return <Tag dot size="large" label={t('connection.connecting')} />;
  return <Tag icon="cloud-offline-outline" size="large" tone="warning" label={t('connection.offline')} />;
}

function LiveMapSkeleton(): ReactNode {
  return (
    <View className="flex-1 gap-2">
      <Skeleton className="flex-1" />
      <ListSkeleton rowCount={4} />
    </View>
  );
}

export function LiveMapScreen(): ReactNode {
  const { t } = useTranslation(['liveMap', 'company', 'common']);
  const { query, isConnected } = useLiveState();
  const shareInviteCode = useShareInviteCode();

  return (
    <Screen>
      <TabHeader title={t('common:tabs.liveMap')} trailing={<ConnectionTag isConnected={isConnected} />} />
      <QueryBoundary query={query} skeleton={<LiveMapSkeleton />}>
        {(state) =>
          state.drivers.length > 0 ? (
            <FleetOverview {...state} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('noDrivers.title')}
              message={t('noDrivers.message')}
              action={{ label: t('company:invite.share'), icon: 'share-outline', onPress: shareInviteCode }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
