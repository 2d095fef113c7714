import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FooterAction } from '@/components/FooterAction';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { SyncErrorNotice } from './SyncErrorNotice';
import { UnsentRowView } from './UnsentRowView';
import { useUnsentRows } from './use-unsent-rows';

export function UnsentItemsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { rows, sendAction } = useUnsentRows();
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
