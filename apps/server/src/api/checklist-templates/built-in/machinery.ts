import { checklist, ds44, ds594 } from './checklist';

export const machinery = checklist({
  id: '10581f18-9928-488e-816f-7876e52b6442',
  type: 'machinery',
  name: 'Inspección de maquinaria',
  itemPrefix: 'machinery',
  sections: {
    'Estado y entorno': [
      [1, 'La máquina está en buen estado, sin piezas sueltas ni reparaciones improvisadas.', ds594(36)],
      [2, 'La máquina está firme y nivelada.'],
      [3, 'Las mangueras y uniones están sin fugas de aceite, combustible ni aire.', ds594(36)],
      [4, 'El paso entre máquinas mide al menos 150 cm.', ds594(8)],
      [5, 'El piso alrededor está seco y despejado.', ds594(7)],
      [6, 'El punto de operación está bien iluminado.', ds594(103)],
    ],
    'Protecciones y mandos': [
      [7, 'Las partes móviles tienen su protección.', ds594(38)],
      [8, 'El punto de operación tiene un resguardo contra el contacto y las proyecciones.', ds594(38)],
      [9, 'Los enclavamientos detienen la máquina al abrir un resguardo.'],
      [10, 'La parada de emergencia está al alcance y funciona.'],
      [11, 'Los mandos y las advertencias son legibles y están en español.'],
      [12, 'Tras un corte de energía, la máquina solo parte si alguien la acciona.'],
    ],
    'Energía y mantención': [
      [13, 'Los cables, el tablero y la conexión a tierra están en buen estado.', ds594(39)],
      [14, 'Cada fuente de energía se puede cortar y bloquear con candado.'],
      [15, 'La mantención preventiva está al día y registrada.'],
    ],
    Operación: [
      [16, 'El manual y el procedimiento de trabajo seguro están disponibles en el puesto.', ds44(10)],
      [17, 'Quien opera la máquina está capacitado y autorizado.', ds44(10)],
      [18, 'Quien opera la máquina lleva ropa ajustada, el pelo tomado y ninguna joya.', ds594(40)],
      [19, 'Quien opera la máquina usa los EPP que corresponden.', ds594(53)],
      [20, 'La exposición al ruido se mantiene en 85 dB(A) o menos para 8 horas.', ds594(74)],
    ],
    'Maquinaria móvil': [
      [21, 'Quien conduce tiene vigente la licencia que corresponde.', ds594(43)],
      [22, 'La alarma de retroceso funciona y se oye en el área.', ds594(43)],
      [23, 'Los frenos, las luces, la bocina y el cinturón de seguridad funcionan.'],
      [24, 'La carga máxima está indicada y se respeta.'],
    ],
  },
});
