import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removeRejectedPhoto } from '@/commands/save-inspection';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showErrorToast } from '@/components/overlay/toast';
import { Tag } from '@/components/Tag';
import type { LabelledPhoto } from '@/database/photos';
import type { QueueItem } from '@/database/queue';
import type { FailedGroup } from '@/database/unsent-items';
import { describeErrorCode } from '@/i18n/describe-error';
import { useFormatter } from '@/i18n/use-formatter';
import { useServices } from '@/services/ServicesProvider';

import { describeOperation } from './describe-operation';
import type { UnsentRow } from './unsent-rows';
import { useSendAction } from './use-send-action';

interface StatusRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  isFailed: boolean;
  control?: ReactNode;
}

function StatusRow({ icon, isFailed, ...rowProps }: StatusRowProps): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={isFailed ? 'danger' : 'neutral'} />}
      trailing={
        isFailed ? (
          <Tag tone="danger" label={t('unsent.failed')} />
        ) : (
          <Tag tone="warning" label={t('unsent.waiting')} />
        )
      }
      {...rowProps}
    />
  );
}

function QueueItemRow({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation('settings');
  const { formatDateTime } = useFormatter();
  const time = formatDateTime(item.createdAt);
  const subtitle = item.pointCount > 0 ? `${time} · ${t('unsent.points', { count: item.pointCount })}` : time;
  return (
    <StatusRow
      {...describeOperation(item.operation)}
      subtitle={subtitle}
      isFailed={item.errorCode !== null}
    />
  );
}

function PhotoRow({ photo }: { photo: LabelledPhoto }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const services = useServices();
  const { label, errorCode } = photo;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('unsent.removePhoto.title'),
      message: t('unsent.removePhoto.message', { label }),
      confirmLabel: t('common:remove'),
      destructive: true,
    });
    if (isConfirmed) removeRejectedPhoto(services, photo.fileName);
  }

  return (
    <StatusRow
      title={t('unsent.kind.photo')}
      subtitle={errorCode ? describeErrorCode(errorCode) : label}
      icon="camera-outline"
      isFailed={errorCode !== null}
      control={
        errorCode && (
          <IconButton
            icon="trash-outline"
            iconSize={20}
            color="danger"
            label={t('unsent.removePhoto.action')}
            onPress={() => confirmRemoval().catch(showErrorToast)}
          />
        )
      }
    />
  );
}

function FailureNotice({ group: { shift, errorCode } }: { group: FailedGroup }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { formatDay } = useFormatter();
  const retryAction = useSendAction(t('common:retry'));
  return (
    <Notice
      tone="danger"
      title={shift ? t('unsent.shiftRejected', { day: formatDay(shift.date) }) : t('unsent.recordRejected')}
      message={describeErrorCode(errorCode)}
      action={{ ...retryAction, icon: 'refresh' }}
      className="mx-4 my-2"
    />
  );
}

export function UnsentRowView({ row }: { row: UnsentRow }): ReactNode {
  switch (row.type) {
    case 'failure':
      return <FailureNotice group={row.group} />;
    case 'item':
      return <QueueItemRow item={row.item} />;
    case 'photo':
      return <PhotoRow photo={row.photo} />;
  }
}
