import { abridge, type CauseNode } from '@treile/domain';
import type { Option } from '@/components/ui/options';

export function nodeOptions(nodes: CauseNode[]): Option[] {
  return nodes.map(({ id, text }, index) => ({ value: id, label: `${index + 1}. ${abridge(text, 80)}` }));
}
