import { checklist, ds44, ds594 } from './checklist';

/** Follows one person at one task. The audit's subject names that person. */
export const safeBehaviour = checklist({
  id: '6aeb6e18-ccb0-4af6-a621-d075f7a634cb',
  type: 'ocs',
  name: 'Observación de conducta segura',
  itemPrefix: 'ocs',
  sections: {
    'Antes de empezar': [
      [1, 'Sabe explicar los riesgos de su tarea y cómo se controlan.', ds44(15)],
      [2, 'Revisa el área, las herramientas y los equipos antes de usarlos.'],
      [3, 'Tiene la autorización o el permiso que la tarea exige.'],
      [4, 'Delimita su zona de trabajo y avisa a quienes están cerca.'],
    ],
    'Protección personal': [
      [5, 'Usa todos los EPP que la tarea requiere.', ds594(53)],
      [6, 'Lleva los EPP bien ajustados y en buen estado.'],
      [7, 'Trabaja sin ropa suelta, pelo suelto ni joyas cerca de partes móviles.', ds594(40)],
      [8, 'Permanece conectado a un anclaje mientras trabaja en altura.'],
    ],
    'Posición del cuerpo': [
      [9, 'Se mantiene fuera de la línea de fuego y lejos de las cargas suspendidas.'],
      [10, 'Mantiene las manos fuera de los puntos de atrapamiento y de corte.'],
      [11, 'Mantiene la vista en la tarea y en su trayecto.'],
      [12, 'Sube y baja de escalas y equipos con tres puntos de apoyo.'],
      [13, 'Camina sin correr y por las vías demarcadas.'],
    ],
    'Manejo de cargas': [
      [14, 'Levanta con las rodillas flectadas y la carga cerca del cuerpo, sin girar el tronco.'],
      [15, 'Usa una ayuda mecánica o pide apoyo para las cargas pesadas o voluminosas.'],
      [16, 'Hace pausas o cambia de postura en las tareas repetitivas.'],
    ],
    'Herramientas y procedimientos': [
      [17, 'Usa la herramienta adecuada, sin improvisar.'],
      [18, 'Opera los equipos con sus protecciones puestas.'],
      [19, 'Detiene y bloquea el equipo antes de limpiarlo o intervenirlo.'],
      [20, 'Sigue los pasos del procedimiento de trabajo seguro, sin atajos.'],
    ],
    'Atención y entorno': [
      [21, 'Deja el celular guardado mientras opera, conduce o se desplaza.'],
      [22, 'Mantiene su puesto ordenado y lo deja seguro al terminar.'],
      [23, 'Sabe que puede detener la tarea ante un riesgo grave y a quién avisar.'],
      [24, 'Conoce la vía de evacuación y la zona de seguridad.'],
    ],
  },
});
