import { createContext } from 'react';
import type { PushChannel } from '@/services/push/channel';
import { socketChannel } from '@/services/push/socketChannel';

export const PushContext = createContext<PushChannel>(socketChannel);
