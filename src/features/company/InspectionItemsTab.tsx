import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAddButton } from '@/components/FloatingAddButton';
import { ListRow } from '@/components/ListRow';
import { type MenuItem, MenuSheet } from '@/components/overlay/MenuSheet';
import { showErrorToast } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { listInspectionItems } from '@/database/company-lists';
import type { InspectionItem } from '@/domain/inspection';
import { useServices } from '@/services/ServicesProvider';
import { useLocalQuery } from '@/services/use-local-query';

import { useCompanyLists } from './company-lists';
import { CompanyList, type CompanyTabProps } from './CompanyList';
import { archiveItem, moveItem, restoreItem } from './inspection-item-actions';
import { InspectionItemFormSheet } from './InspectionItemFormSheet';
import { MenuButton } from './MenuButton';

type OpenSheet =
  { kind: 'menu' | 'position'; item: InspectionItem } | { kind: 'form'; item?: InspectionItem };

export function InspectionItemsTab({ header }: CompanyTabProps): ReactNode {
  const { t } = useTranslation('company');
  const services = useServices();
  const query = useCompanyLists();
  const activeItems = useLocalQuery(listInspectionItems);
  const archivedItems = query.data?.inspectionItems.filter(({ archived }) => archived);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  function listActions(item: InspectionItem): MenuItem[] {
    if (item.archived) {
      return [
        {
          label: t('archive.restore'),
          icon: 'arrow-undo-outline',
          onPress: () => restoreItem(services, item).catch(showErrorToast),
        },
      ];
    }
    return [
      { label: t('items.rename'), icon: 'create-outline', onPress: () => setSheet({ kind: 'form', item }) },
      {
        label: t('items.move'),
        icon: 'swap-vertical-outline',
        onPress: () => setSheet({ kind: 'position', item }),
      },
      {
        label: t('archive.archive'),
        icon: 'archive-outline',
        destructive: true,
        onPress: () => archiveItem(services, item).catch(showErrorToast),
      },
    ];
  }

  function listPositions(item: InspectionItem): MenuItem[] {
    const otherItems = activeItems.filter(({ id }) => id !== item.id);
    const labels = [t('items.first'), ...otherItems.map(({ label }) => t('items.after', { label }))];
    return labels.map((label, index) => ({
      label,
      selected: activeItems[index]?.id === item.id,
      onPress: () => moveItem(services, item, index).catch(showErrorToast),
    }));
  }

  function renderItemRow(item: InspectionItem): ReactElement {
    return (
      <ListRow
        title={item.label}
        leading={
          !item.archived && (
            <Text variant="label" color="secondary" tabular className="min-w-6 text-center">
              {activeItems.findIndex(({ id }) => id === item.id) + 1}
            </Text>
          )
        }
        control={<MenuButton name={item.label} onPress={() => setSheet({ kind: 'menu', item })} />}
      />
    );
  }

  return (
    <>
      <CompanyList
        header={header}
        query={{ ...query, data: archivedItems && [...activeItems, ...archivedItems] }}
        isActive={({ archived }) => !archived}
        inactiveTitle={t('archive.heading')}
        renderRow={renderItemRow}
      />
      <FloatingAddButton label={t('items.add')} onPress={() => setSheet({ kind: 'form' })} />
      {sheet?.kind === 'menu' && (
        <MenuSheet title={sheet.item.label} items={listActions(sheet.item)} onClose={() => setSheet(null)} />
      )}
      {sheet?.kind === 'position' && (
        <MenuSheet
          title={t('items.moveTitle', { label: sheet.item.label })}
          items={listPositions(sheet.item)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.kind === 'form' && <InspectionItemFormSheet item={sheet.item} onClose={() => setSheet(null)} />}
    </>
  );
}
