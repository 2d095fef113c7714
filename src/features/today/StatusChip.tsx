import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/Tag';
import type { ShiftState } from '@/domain/shift';

const STATUSES = {
  closed: { labelKey: 'status.offDuty', tone: 'neutral' },
  open: { labelKey: 'status.onDuty', tone: 'success' },
  onBreak: { labelKey: 'status.onBreak', tone: 'warning' },
} as const;

export function StatusChip({ state }: { state: ShiftState }): ReactNode {
  const { t } = useTranslation('records');
  const { labelKey, tone } = STATUSES[state];

  return <Tag dot size="large" tone={tone} label={t(labelKey)} />;
}
