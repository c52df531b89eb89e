import { randomUUID } from 'node:crypto';
import { abridge, counted, fold, importFields, type ImportPreview, type ImportRow, type Worker } from '@treile/domain';
import type { RosterRow } from '@treile/domain/reading';
import { Companies, Sites } from '../../database/models';
import type { Scope } from '../../services/context';
import { assertOwned, createRecord, findAllOwned, lockOwned, pick } from '../../services/records';
import { sql } from '../../services/sql';
import type { Importer } from '../imports/importer';
import { rosterOf } from './roster';

interface Step {
  row: ImportRow<RosterRow>;
  before?: Worker;
  after: Worker;
  changed: (keyof Worker)[];
}

interface Plan {
  steps: Step[];
  newSites: { id: string; name: string }[];
}

const labels: Record<string, string> = { ...importFields.workers, siteId: importFields.workers.site };

async function plan(scope: Scope, companyId: string, { rows, mapping }: ImportPreview<RosterRow>): Promise<Plan> {
  await assertOwned(scope, Sites, [mapping.siteId], { companyId });
  const known = new Map((await rosterOf(scope, companyId)).map((worker) => [worker.rut, worker]));
  const siteIds = new Map(
    (await findAllOwned(scope, Sites, { where: { companyId } })).map(({ id, name }) => [fold(name), id]),
  );
  const newSites: Plan['newSites'] = [];
  const siteIdOf = (name: string): string | undefined => {
    if (!siteIds.has(fold(name))) {
      const id = randomUUID();
      siteIds.set(fold(name), id);
      newSites.push({ id, name });
    }
    return siteIds.get(fold(name));
  };
  const blank = {
    companyId,
    position: '',
    siteId: mapping.siteId ?? null,
    email: null,
    phone: null,
    sex: null,
    hiredOn: null,
    active: true,
    sizes: {},
  };
  const steps = rows.map((row): Step => {
    const { rut, name, position, email, phone, sex, hiredOn, site } = row;
    const given = Object.entries({ name, position, email, phone, sex, hiredOn, siteId: site && siteIdOf(site) }).filter(
      ([, value]) => value,
    ) as [keyof Worker, string][];
    const before = known.get(rut);
    const after = { ...(before ?? { ...blank, id: randomUUID(), rut, name }), ...Object.fromEntries(given) };
    return {
      row,
      before,
      after,
      changed: given.filter(([field, value]) => before?.[field] !== value).map(([field]) => field),
    };
  });
  return { steps, newSites };
}

function describe({ row, before, changed }: Step): ImportRow<RosterRow> {
  if (!before) return { ...row, action: 'add' };
  return {
    ...row,
    action: changed.length > 0 ? 'update' : 'keep',
    changes: changed.map((field) => labels[field] ?? ''),
  };
}

/** Matches by RUT. A blank cell or a missing column changes nothing, and nobody is deactivated for being left out. */
export const rosterImporter: Importer<RosterRow> = {
  permission: 'workers.edit',
  async compare(call, companyId, preview) {
    const { steps, newSites } = await plan(call, companyId, preview);
    const inactive = steps.filter(({ before }) => before?.active === false).length;
    const notes = [
      newSites.length > 0 &&
        `Centros de trabajo que se crearán: ${abridge(newSites.map(({ name }) => name).join(', '), 400)}.`,
      inactive > 0 &&
        `El archivo incluye a ${counted(inactive, 'persona inactiva', 'personas inactivas')}. Importar no cambia su estado.`,
    ];
    return {
      ...preview,
      rows: steps.map(describe),
      notes: [...preview.notes, ...notes.filter((note) => note !== false)],
    };
  },
  async commit(call, companyId, preview) {
    await lockOwned(call, Companies, companyId);
    const { steps, newSites } = await plan(call, companyId, preview);
    for (const site of newSites) await createRecord(call, 'site', Sites, { ...site, companyId, region: '' });
    const changing = steps.filter(({ changed }) => changed.length > 0);
    await sql(
      call,
      `INSERT INTO workers (org_id, created_at, id, company_id, rut, name, position, site_id, email, phone, sex, hired_on, active)
       SELECT $orgId, now(), * FROM json_to_recordset($workers) AS worker(id uuid, "companyId" uuid, rut text, name text,
         position text, "siteId" uuid, email text, phone text, sex text, "hiredOn" date, active boolean)
       ON CONFLICT (id) DO UPDATE SET name = excluded.name, position = excluded.position, site_id = excluded.site_id,
         email = excluded.email, phone = excluded.phone, sex = excluded.sex, hired_on = excluded.hired_on`,
      { orgId: call.orgId, workers: JSON.stringify(changing.map(({ after }) => after)) },
    );
    for (const { before, after, changed } of changing) {
      if (before)
        call.log('worker', after.id, 'updated', { before: pick(before, changed), after: pick(after, changed) });
      else call.log('worker', after.id, 'created', { after: { ...after } });
    }
    const updated = changing.filter(({ before }) => before).length;
    return { added: changing.length - updated, updated };
  },
};
