import { diagramSizes, type Diagram, type NodeKind } from '@treile/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/Colors';
import { useColors } from '@/hooks/appearance';
import { TreeConnector } from './TreeConnector';

interface TreeDiagramProps {
  diagram: Diagram;
  selectedId?: string;
  onSelect: (id: string) => void;
}

const nodeTones: Record<NodeKind, Tone | undefined> = { fact: undefined, cause: 'warning', root: 'danger' };

export function TreeDiagram({
  diagram: { boxes, connectors, ...size },
  selectedId,
  onSelect,
}: TreeDiagramProps): ReactElement {
  const { surface, primary, outline, tones } = useColors();
  return (
    <View style={size}>
      {connectors.map((connector, index) => (
        <TreeConnector key={index} {...connector} />
      ))}
      {boxes.map(({ node, heading, label, x, y, width, height }) => {
        const tone = nodeTones[node.kind];
        const selected = node.id === selectedId;
        const look = {
          minHeight: height,
          borderRadius: node.permanent ? 0 : 18,
          backgroundColor: tone ? tones[tone].soft : surface,
          borderColor: selected ? primary : outline,
          borderWidth: selected ? 3 : 1,
          padding: diagramSizes.padding - (selected ? 3 : 1),
        };
        return (
          <View key={node.id} style={{ position: 'absolute', left: x, top: y, width }}>
            <Touchable
              role="button"
              aria-pressed={selected}
              aria-label={`${heading}: ${node.text}`}
              onPress={() => onSelect(node.id)}
              style={look}
            >
              <AppText variant="label" tone={tone} muted allowFontScaling={false} style={styles.words}>
                {heading}
              </AppText>
              <AppText allowFontScaling={false} style={styles.words}>
                {node.text}
              </AppText>
            </Touchable>
            <AppText muted center allowFontScaling={false} style={[styles.label, { top: height / 2 + 3 }]}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { fontSize: diagramSizes.font, lineHeight: diagramSizes.line },
  label: {
    position: 'absolute',
    left: -diagramSizes.label,
    width: diagramSizes.label - 2,
    fontSize: diagramSizes.labelFont,
    lineHeight: 13,
  },
});
