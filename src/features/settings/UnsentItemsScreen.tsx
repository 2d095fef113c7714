import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FooterAction } from '@/components/FooterAction';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useLocalQuery } from '@/services/use-local-query';

import { SyncErrorNotice } from './SyncErrorNotice';
import { listUnsentRows } from './unsent-rows';
import { UnsentRowView } from './UnsentRowView';
import { useSendAction } from './use-send-action';

export function UnsentItemsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const rows = useLocalQuery(listUnsentRows);
  const sendAction = useSendAction(t('unsent.sendNow'));
  return (
    <Screen>
      <StackHeader title={t('unsent.title')} />
      {rows.length === 0 ? (
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          title={t('unsent.allSent')}
          message={t('unsent.allSentMessage')}
        />
      ) : (
        <>
          <FlashList
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={({ item: row }) => <UnsentRowView row={row} />}
            ListHeaderComponent={<SyncErrorNotice className="mx-4 my-2" />}
            contentContainerStyle={{ paddingVertical: 8 }}
          />
          <FooterAction primary={sendAction} />
        </>
      )}
    </Screen>
  );
}
