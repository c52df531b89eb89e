import { checklist, ds44, ds594 } from './checklist';

export const riskControl = checklist({
  id: '039b1e36-a964-4e4c-b909-e7f23c3e06b1',
  type: 'risk_control',
  name: 'Verificación de control de riesgos',
  itemPrefix: 'control',
  sections: {
    Planificación: [
      [1, 'La tarea y sus peligros figuran en la matriz de riesgos vigente.', ds44(7)],
      [2, 'Los controles que indica la matriz están aplicados en terreno.', ds44(7)],
      [3, 'Se prefirió eliminar el peligro o controlarlo con ingeniería antes que usar EPP.', ds44(9, 12)],
      [4, 'La cuadrilla conoce los riesgos y el procedimiento de la tarea.', ds44(15)],
      [5, 'El análisis de la tarea y los permisos de trabajo están firmados y vigentes.'],
      [6, 'Las empresas que comparten el área coordinaron sus trabajos.', ds44(20)],
    ],
    'Trabajo en altura': [
      [7, 'Los bordes y las aberturas tienen barandas o tapas firmes.'],
      [8, 'Los andamios y las escalas están completos, afianzados y revisados.'],
      [9, 'Los arneses están en buen estado y conectados a un anclaje resistente.'],
    ],
    'Energías peligrosas': [
      [10, 'Cada persona que interviene el equipo puso su candado y su tarjeta.'],
      [11, 'Se comprobó la energía cero antes de intervenir.'],
    ],
    'Izaje y tránsito': [
      [12, 'Las eslingas, los grilletes y los ganchos están en buen estado e indican su capacidad.'],
      [13, 'El área bajo la carga está delimitada y sin personas.'],
      [14, 'Los peatones circulan separados de los vehículos y equipos móviles.'],
    ],
    'Espacios confinados y excavaciones': [
      [15, 'La atmósfera se mide antes de entrar y durante el trabajo.'],
      [16, 'Hay un vigía en el exterior, con comunicación y medios de rescate.'],
      [17, 'Las excavaciones tienen talud o entibación, y un acceso seguro.'],
    ],
    'Trabajo en caliente y sustancias': [
      [18, 'El área de trabajo en caliente está libre de combustibles y tiene un extintor a mano.', ds594(44, 45)],
      [19, 'Los cilindros de gas están de pie, sujetos y con su válvula protegida.'],
      [20, 'Las sustancias están rotuladas y separadas de las incompatibles.', ds594(42)],
    ],
    'Respuesta y seguimiento': [
      [21, 'La cuadrilla sabe cuándo detener el trabajo y cómo actuar en una emergencia.', ds44(18, 19)],
      [22, 'Las medidas acordadas en la verificación anterior están cumplidas.'],
    ],
  },
});
