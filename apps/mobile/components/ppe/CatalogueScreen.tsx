import { counted, dotted, type PpeItem } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { LinkCard } from '@/components/ui/LinkCard';
import { Page } from '@/components/ui/Page';
import { useWholeList } from '@/hooks/lists';
import { useCatalogue } from '@/hooks/ppe';
import { PpeItemDialog } from './PpeItemDialog';

export function CatalogueScreen(): ReactElement {
  useWholeList('ppe-items');
  const [opened, setOpened] = useState<{ item?: PpeItem }>();
  return (
    <Screen
      title="Catálogo de EPP"
      subtitle="Sirve para todas sus empresas"
      parent="/ppe-deliveries"
      primary={{ label: 'Agregar elemento', icon: 'add', onPress: () => setOpened({}) }}
    >
      <Page narrow>
        {useCatalogue().map((item) => (
          <LinkCard
            key={item.id}
            title={item.name}
            detail={dotted(
              item.certification || 'Sin certificación anotada',
              item.replaceMonths !== null && `Se repone cada ${counted(item.replaceMonths, 'mes', 'meses')}`,
            )}
            onPress={() => setOpened({ item })}
          />
        ))}
      </Page>
      {opened && <PpeItemDialog item={opened.item} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
