import { checklist, ds594 } from './checklist';

export const fiveS = checklist({
  id: '84389f22-ab50-4c76-9dd9-17a3d5644623',
  type: '5s',
  name: 'Evaluación 5S',
  itemPrefix: '5s',
  sections: {
    'Clasificar (Seiri)': [
      [1, 'En el área hay solo los materiales y las herramientas que se usan.'],
      [2, 'Los equipos dañados o en desuso están marcados para su retiro.'],
      [3, 'La cantidad de material en el puesto es la necesaria para el turno.'],
      [4, 'Los documentos y avisos a la vista están vigentes.'],
    ],
    'Ordenar (Seiton)': [
      [5, 'Cada cosa tiene un lugar rotulado y está en él.'],
      [6, 'Lo que más se usa queda al alcance de la mano.'],
      [7, 'Los pasillos están demarcados y despejados.', ds594(7)],
      [8, 'Los extintores, los tableros y las salidas tienen el acceso libre.'],
      [9, 'Lo más pesado se guarda abajo y las pilas son estables.', ds594(42)],
    ],
    'Limpiar (Seiso)': [
      [10, 'Los pisos están limpios y secos.', ds594(11)],
      [11, 'Las máquinas, los mesones y las herramientas están limpios.'],
      [12, 'Los residuos se separan en contenedores rotulados y se retiran a tiempo.'],
      [13, 'Las fugas y otras fuentes de suciedad están corregidas.'],
      [14, 'Los útiles de aseo están completos y en su lugar.'],
    ],
    'Estandarizar (Seiketsu)': [
      [15, 'Hay una foto o pauta a la vista que muestra cómo debe quedar el área.'],
      [16, 'Los colores, los rótulos y las demarcaciones siguen un mismo criterio.'],
      [17, 'Las tareas de orden y aseo tienen responsable y frecuencia.'],
      [18, 'Los mínimos y máximos de cada material están indicados.'],
    ],
    'Mantener la disciplina (Shitsuke)': [
      [19, 'El personal conoce las 5S y sabe qué le corresponde hacer.'],
      [20, 'El puesto se entrega limpio y ordenado al final de cada turno.'],
      [21, 'El resultado de la última evaluación está publicado en el área.'],
      [22, 'Las acciones de la evaluación anterior se cerraron en su plazo.'],
    ],
  },
});
