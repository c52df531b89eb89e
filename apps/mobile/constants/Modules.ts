import type { Permission } from '@treile/domain';
import type { Href } from 'expo-router';
import type { IconName } from './Icons';

export interface AppModule {
  /** Its route file in `app/(app)/(tabs)`. */
  route: string;
  href: Href & string;
  label: string;
  icon: IconName;
  group: string;
  permission: Permission;
  /** On a phone: in the tab bar rather than in the slide-in menu. */
  tab?: boolean;
  /** The first path segments of its other screens. */
  relatedPaths?: string[];
}

/** In menu order. A role starts on the first one that it may read. */
export const appModules: AppModule[] = [
  {
    route: 'index',
    href: '/',
    relatedPaths: ['/attention', '/hours-worked'],
    label: 'Inicio',
    icon: 'home',
    group: 'Terreno',
    permission: 'dashboard.read',
    tab: true,
  },
  {
    route: 'audits',
    href: '/audits',
    relatedPaths: ['/checklist-templates', '/inspection-schedules'],
    label: 'Auditorías',
    icon: 'audit',
    group: 'Terreno',
    permission: 'audits.read',
    tab: true,
  },
  {
    route: 'findings',
    href: '/findings',
    label: 'Hallazgos',
    icon: 'finding',
    group: 'Terreno',
    permission: 'findings.read',
    tab: true,
  },
  {
    route: 'alerts',
    href: '/alerts',
    label: 'Alertas',
    icon: 'alert',
    group: 'Terreno',
    permission: 'alerts.follow',
    tab: true,
  },
  {
    route: 'accidents',
    href: '/accidents',
    relatedPaths: ['/cause-trees', '/witness-statements'],
    label: 'Accidentes',
    icon: 'accident',
    group: 'Terreno',
    permission: 'investigations.read',
  },
  {
    route: 'iper-matrices',
    href: '/iper-matrices',
    relatedPaths: ['/iper-versions'],
    label: 'Matrices IPER',
    icon: 'table',
    group: 'Prevención',
    permission: 'iper.read',
  },
  {
    route: 'work-programmes',
    href: '/work-programmes',
    label: 'Programa',
    icon: 'programme',
    group: 'Prevención',
    permission: 'iper.read',
  },
  {
    route: 'committees',
    href: '/committees',
    relatedPaths: ['/meetings', '/minutes'],
    label: 'Comités',
    icon: 'people',
    group: 'Prevención',
    permission: 'committees.read',
  },
  {
    route: 'readiness',
    href: '/readiness',
    relatedPaths: ['/inspection-folders'],
    label: 'DS 44 al día',
    icon: 'seal',
    group: 'Prevención',
    permission: 'readiness.read',
  },
  {
    route: 'documents',
    href: '/documents',
    relatedPaths: ['/document-receipts'],
    label: 'Documentos',
    icon: 'folder',
    group: 'Prevención',
    permission: 'documents.read',
  },
  {
    route: 'workers',
    href: '/workers',
    label: 'Trabajadores',
    icon: 'worker',
    group: 'Personas',
    permission: 'workers.read',
  },
  {
    route: 'risk-notices',
    href: '/risk-notices',
    label: 'Información de riesgos',
    icon: 'notice',
    group: 'Personas',
    permission: 'workers.read',
  },
  {
    route: 'training-sessions',
    href: '/training-sessions',
    relatedPaths: ['/training-gaps'],
    label: 'Capacitaciones',
    icon: 'training',
    group: 'Personas',
    permission: 'workers.read',
  },
  {
    route: 'ppe-deliveries',
    href: '/ppe-deliveries',
    relatedPaths: ['/ppe-items', '/ppe-replacements'],
    label: 'EPP',
    icon: 'ppe',
    group: 'Personas',
    permission: 'workers.read',
  },
  {
    route: 'signature-requests',
    href: '/signature-requests',
    label: 'Firmas pendientes',
    icon: 'sign',
    group: 'Personas',
    permission: 'signatures.follow',
  },
];
