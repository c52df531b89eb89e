import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MenuEntry } from '@/components/shell/MenuEntry';
import type { Folder, Place } from '@/hooks/documents';

interface FolderTreeProps {
  folders: Folder[];
  current?: Place;
  onOpen: (place: Place) => void;
}

export function FolderTree({ folders, current, onOpen }: FolderTreeProps): ReactElement {
  return (
    <ScrollView aria-label="Carpetas" role="navigation" style={styles.tree}>
      {folders.map((each) => (
        <View key={each.id} style={{ paddingLeft: Math.min(each.depth, 5) * 12 }}>
          <MenuEntry
            label={each.name}
            icon={each.depth > 0 ? 'folder' : each.companyId ? 'company' : 'people'}
            current={each.companyId === current?.companyId && each.folder === current.folder}
            onPress={() => onOpen(each)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tree: { flexGrow: 0, width: 248, paddingLeft: 24 },
});
