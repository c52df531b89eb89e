import { object, type InferType } from 'yup';
import type { Instant } from './dates';
import { editOf, field } from './fields';
import type { TimelineWording } from './timeline/entry';

export const regions = [
  'Arica y Parinacota',
  'Tarapacá',
  'Antofagasta',
  'Atacama',
  'Coquimbo',
  'Valparaíso',
  'Metropolitana',
  "O'Higgins",
  'Maule',
  'Ñuble',
  'Biobío',
  'La Araucanía',
  'Los Ríos',
  'Los Lagos',
  'Aysén',
  'Magallanes',
] as const;

export interface Site {
  id: string;
  companyId: string;
  name: string;
  region: string;
  /** Forms stop offering an archived site. The server still accepts it, since queued work may name it. */
  archivedAt: Instant | null;
}

export interface Company {
  id: string;
  orgId: string;
  rut: string;
  name: string;
  industry: string;
  workerCount: number;
  logoKey: string | null;
  sites: Site[];
}

export const companyFormSchema = object({
  name: field.text().required('Escriba el nombre o la razón social.'),
  rut: field.rut().required('Escriba el RUT de la empresa.'),
  industry: field.text(),
  workerCount: field.count(1_000_000),
  logoKey: field.id().nullable(),
});
export const companyCreateSchema = companyFormSchema.shape({ id: field.id() });
export const companyEditSchema = editOf(companyFormSchema);
export type CompanyInput = InferType<typeof companyCreateSchema>;
export type CompanyEdit = InferType<typeof companyEditSchema>;

export const siteFormSchema = object({
  name: field.text().required('Escriba el nombre del centro de trabajo.'),
  region: field.text().required('Elija la región.'),
});
export const siteCreateSchema = siteFormSchema.shape({ id: field.id(), companyId: field.id().required() });
export const siteEditSchema = editOf(siteFormSchema);
export type SiteInput = InferType<typeof siteCreateSchema>;

export const companyWording: TimelineWording = {
  noun: 'la empresa',
  fields: {
    name: 'Nombre',
    rut: 'RUT',
    industry: 'Rubro',
    workerCount: 'Dotación',
    logoKey: { label: 'Logo', show: () => 'una imagen' },
  },
};

export const siteWording: TimelineWording = {
  noun: 'el centro de trabajo',
  fields: { name: 'Nombre', region: 'Región' },
};
