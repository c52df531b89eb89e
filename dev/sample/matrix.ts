import { createMatrix, publish } from '../../test/support/iper';
import { daysAgo, type Sample } from './company';

const table = `
Fabricación|Soldadura al arco|Soldador|Humos metálicos|Enfermedad respiratoria|3|3|Instalar extracción localizada en cada puesto|hygiene|engineering
Fabricación|Soldadura al arco|Soldador|Radiación del arco|Lesión ocular|2|2|Separar los puestos con biombos|safety|engineering
Fabricación|Corte y plegado|Operador de máquinas|Cuchilla en movimiento|Amputación|2|4|Probar la barrera óptica en cada turno|safety|engineering
Fabricación|Corte y plegado|Operador de máquinas|Ruido sobre 85 dB(A)|Hipoacusia|4|2|Encerrar el compresor y usar protector auditivo|hygiene|engineering
Mantención|Cambio de correas|Mecánico|Partida inesperada|Atrapamiento|2|4|Bloquear con candado personal y tarjeta|safety|administrative
Bodega|Carga de camiones|Bodeguero|Grúa horquilla en retroceso|Atropello|3|4|Separar con barreras la senda peatonal|safety|engineering
Bodega|Carga de camiones|Bodeguero|Bultos pesados|Lumbago|3|2|Usar mesa elevadora para los bultos pesados|musculoskeletal|engineering
Administración|Organización de turnos|Todos|Sobrecarga de trabajo|Estrés laboral|2|1|Publicar los turnos con dos semanas de aviso|psychosocial|administrative`;

const fields = [
  'process',
  'task',
  'jobPosition',
  'hazard',
  'risk',
  'probability',
  'consequence',
  'controls',
  'family',
  'controlKind',
];

export async function loadMatrix({ specialist, company }: Sample): Promise<void> {
  const author = specialist.at(daysAgo(200));
  const rows = table
    .trim()
    .split('\n')
    .map((line) => Object.fromEntries(line.split('|').map((cell, index) => [fields[index], cell])));
  await publish(author, await createMatrix(author, company, rows, { name: 'IPER de producción y bodega' }));
}
