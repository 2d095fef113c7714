import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/SectionTitle';
import { useLocalQuery } from '@/services/use-local-query';

import { SyncErrorNotice } from './SyncErrorNotice';
import { listUnsentRows } from './unsent-rows';
import { UnsentRowView } from './UnsentRowView';
import { useSendAction } from './use-send-action';

const MAX_ROW_COUNT = 4;

export function UnsentItemsSection(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const rows = useLocalQuery(listUnsentRows);
  const sendAction = useSendAction(t('unsent.sendNow'));

  if (rows.length === 0) {
    return (
      <>
        <SectionTitle title={t('unsent.title')} />
        <ListRow
          title={t('unsent.allSent')}
          subtitle={t('unsent.allSentMessage')}
          leading={<IconCircle icon="cloud-done-outline" tone="success" />}
          hasDivider={false}
        />
      </>
    );
  }
  return (
    <>
      <SectionTitle title={t('unsent.title')} action={sendAction} />
      <SyncErrorNotice className="mx-4 mb-1" />
      {rows.slice(0, MAX_ROW_COUNT).map((row) => (
        <UnsentRowView key={row.key} row={row} />
      ))}
      {rows.length > MAX_ROW_COUNT && (
        <Button
          variant="text"
          size="small"
          label={t('unsent.showAll')}
          onPress={() => navigation.navigate('UnsentItems')}
        />
      )}
    </>
  );
}
