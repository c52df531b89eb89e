import type { Href } from 'expo-router';
import type { Actions } from '@/components/ui/Button';

export interface HeadingProps {
  title: string;
  subtitle?: string;
  /** Marks the screen of a record, and is where Back leads when nothing is behind it. */
  parent?: Href;
  /** The main action. On a phone it floats over a module's list, and sits in the foot bar of a record. */
  primary?: Actions[number];
  /** Beside the main action. On a phone's module screen they go in the menu. */
  actions?: Actions;
  menu?: Actions;
  /** From 0 to 1. */
  progress?: number;
}
