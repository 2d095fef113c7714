import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/Tag';
import type { ShiftState } from '@/domain/shift';

/** Renders nothing for a closed shift. */
export function ShiftStateTag({ state }: { state: ShiftState }): ReactNode {
  const { t } = useTranslation('records');
  if (state === 'closed') return null;
  return state === 'open' ? (
    <Tag dot tone="success" label={t('status.onDuty')} />
  ) : (
    <Tag dot tone="warning" label={t('status.onBreak')} />
  );
}
