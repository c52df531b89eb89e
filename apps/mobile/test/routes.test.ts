import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import type { Account } from '../../../test/support/client';
import { Phone } from './support/phone';
import { createRouteRecords } from './support/routeRecords';
import { newAccount, openScreen, signIn } from './support/steps';

/** Route to the texts that, together, no other route shows. */
type ExpectedTexts = Record<string, (string | RegExp)[]>;

const signedOutRoutes: ExpectedTexts = {
  '/+not-found': ['No encontramos esta página'],
  '/invite/[code]': ['Únase a Prevención Ejemplo'],
  '/recover': ['Recupere su contraseña'],
  '/register': ['Cree su cuenta'],
  '/reset/[code]': ['Cree una contraseña nueva'],
  '/sign-in': ['Ingrese a su cuenta'],
};

const signedInRoutes: ExpectedTexts = {
  '/': ['Accidentabilidad', '1 del trabajo · 0 de trayecto'],
  '/accidents': ['Accidentes', 'Cayó de la escala al cambiar una luminaria.'],
  '/accidents/[id]': ['Accidente del trabajo', 'Vi ceder la escala.'],
  '/alerts': ['Nueva alerta', 'Piso mojado'],
  '/alerts/[id]': ['Piso mojado', 'Ana Muñoz creó la alerta'],
  '/attention': ['Alertas sin atender (1)'],
  '/audits': ['Nueva auditoría', /0 de 2/],
  '/audits/[id]': ['1. El extintor 1 está vigente.'],
  '/cause-trees/[id]': ['Árbol de causas', 'Fractura de muñeca'],
  '/checklist-templates': ['Listas de verificación', 'Cumplimiento del DS 44'],
  '/checklist-templates/[id]': ['Guardar lista', 'El extintor 2 está vigente.'],
  '/checklist-templates/new': ['Nueva lista', '0 ítems'],
  '/committees': ['Comités', 'Comité de planta'],
  '/committees/[id]': ['Comité de planta', 'Titular por los trabajadores'],
  '/companies': ['Empresas', 'Maestranza Ñielol'],
  '/companies/[id]': ['La Araucanía', 'Ana Muñoz creó la empresa'],
  '/document-receipts/[id]': ['Recepción de documento', 'Reglamento de la planta, versión 1'],
  '/documents': ['Documentos', 'Reglamento de la planta'],
  '/documents/[id]': ['Versión 1 · Reglamento.txt'],
  '/findings': ['Míos', 'Extintor descargado'],
  '/findings/[id]': ['Extintor descargado', 'Ana Muñoz creó el hallazgo'],
  '/hours-worked': ['Horas y dotación', 'Dotación'],
  '/import/[kind]': ['Importar nómina', 'Elegir archivo'],
  '/inspection-folders': ['Carpeta de fiscalización', 'Preparar la carpeta'],
  '/inspection-schedules': ['Inspecciones programadas', 'Semanal · Ana Muñoz'],
  '/iper-matrices': ['Matrices IPER', 'IPER Planta'],
  '/iper-matrices/[id]': ['IPER Planta', 'Peligro 1'],
  '/iper-versions/[id]': ['IPER Planta, versión 1', 'Peligro 1'],
  '/meetings/[id]': ['Casino', 'Ana Muñoz creó la reunión'],
  '/minutes/[id]': ['Se revisaron los accidentes del mes.'],
  '/ppe-deliveries': ['Nueva entrega', 'Guantes'],
  '/ppe-deliveries/[id]': ['Guantes', 'Ana Muñoz creó la entrega'],
  '/ppe-items': ['Catálogo de EPP', 'Arnés de rescate'],
  '/ppe-replacements': ['EPP por reponer', 'Nada vence en los próximos 30 días.'],
  '/readiness': ['DS 44 al día', /^Con 3 personas aplican/],
  '/risk-notices': ['Información de riesgos', 'José Ñanco'],
  '/risk-notices/[id]': ['Información de riesgos laborales', 'Golpe 1'],
  '/safekeeping': ['Respaldo e integridad', 'Sello vigente hasta'],
  '/settings': ['Ajustes', 'Prevención Ejemplo · Administrador'],
  '/signature-requests': ['Firmas pendientes', 'Entrega de EPP · Guantes'],
  '/sync': ['Todo su trabajo está en el servidor.'],
  '/training-gaps': ['Por capacitar', '0 de 8 horas'],
  '/training-sessions': ['Nueva capacitación', 'Uso de extintores'],
  '/training-sessions/[id]': ['Uso de extintores', 'Ana Muñoz creó la capacitación'],
  '/users': ['Usuarios y roles', 'Invitaciones', 'Ana Muñoz'],
  '/witness-statements/[id]': ['Declaración de testigo', 'Vi ceder la escala.'],
  '/work-programmes': ['Programa de trabajo', 'IPER Planta, versión 1'],
  '/work-programmes/[id]': ['Programa de trabajo preventivo', 'Gloria Ejemplo'],
  '/workers': ['Trabajadores', 'Raúl Agüero'],
  '/workers/[id]': ['Inés Muñoz', 'Documentos recibidos', 'Uso de extintores'],
};

let account: Account;
let records: Awaited<ReturnType<typeof createRouteRecords>>;
let phone: Phone;
const consoleError = jest.spyOn(console, 'error');

function listRoutes() {
  return readdirSync(join(__dirname, '../app'), { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => `/${path.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`);
}

async function expectRouteToRender(route: string, expectedTexts: ExpectedTexts[string]) {
  await openScreen(
    phone,
    route.replace(/([\w-]+)\/\[\w+]/, (_match, segment) => `${segment}/${records.parameters[segment]}`),
  );
  for (const text of expectedTexts) await screen.findAllByText(text);
  expect(consoleError).not.toHaveBeenCalled();
}

beforeAll(async () => {
  account = await newAccount();
  records = await createRouteRecords(account);
  phone = new Phone();
  phone.isShared = true;
  phone.launch();
  await screen.findByText('Ingrese a su cuenta');
});

afterEach(() => void consoleError.mockClear());

test('every route file has a case', () => {
  expect(Object.keys({ ...signedOutRoutes, ...signedInRoutes }).sort()).toEqual(listRoutes().sort());
});

describe('signed out', () => {
  test.each(Object.entries(signedOutRoutes))('%s shows its content', expectRouteToRender);
});

describe('signed in', () => {
  beforeAll(async () => {
    await openScreen(phone, '/sign-in');
    await signIn(account);
    await screen.findByText('Accidentabilidad');
  });

  test.each(Object.entries(signedInRoutes))('%s shows its content', expectRouteToRender);
});
