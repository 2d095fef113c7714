import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { DocumentDestination } from '@/features/reports/deliver-document';
import { useFormatter } from '@/i18n/use-formatter';

import { type ExportPart, formatSliceLabel, MAX_PDF_PAGE_COUNT } from './export-parts';

export interface PartSelection {
  destination: DocumentDestination;
  parts: ExportPart[];
  createdParts: ExportPart[];
}

interface ExportPartsSheetProps extends PartSelection {
  onSelect: (part: ExportPart) => void;
  onClose: () => void;
}

export function ExportPartsSheet({
  destination,
  parts,
  createdParts,
  onSelect,
  onClose,
}: ExportPartsSheetProps): ReactNode {
  const { t } = useTranslation('exports');
  const { formatDateRange } = useFormatter();

  return (
    <Sheet title={t('parts.title', { partCount: parts.length })} onClose={onClose}>
      <Text size={14} color="secondary" className="px-4 pb-1 pt-3">
        {t('parts.message', { pageCount: MAX_PDF_PAGE_COUNT })}
      </Text>
      {parts.map((part, index) => (
        <ListRow
          key={index}
          leading={<IconCircle icon="document-text-outline" />}
          title={t('parts.part', { number: index + 1 })}
          subtitle={compact([formatDateRange(part.range), formatSliceLabel(part)]).join(' ')}
          trailing={
            <>
              {createdParts.includes(part) && (
                <Tag tone="success" icon="checkmark" label={t('parts.created')} />
              )}
              <Icon
                name={destination === 'printer' ? 'print-outline' : 'share-outline'}
                size={22}
                color="accent"
              />
            </>
          }
          hasChevron={false}
          hasDivider={index < parts.length - 1}
          onPress={() => onSelect(part)}
        />
      ))}
    </Sheet>
  );
}
