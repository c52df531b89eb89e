import { checklist, ds44 } from './checklist';

const upTo25 = 'Aplica a empresas de hasta 25 personas.';
const upTo100 = 'Aplica a empresas de hasta 100 personas.';
const above100 = 'Aplica a empresas de más de 100 personas.';
const siteOf10To25 = 'Aplica a centros de trabajo de 10 a 25 personas.';
const siteAbove25 = 'Aplica a centros de trabajo de más de 25 personas.';

/** Numbered like the inspectors' Formulario Único de Fiscalización. */
export const decree44 = checklist({
  id: '2c100a5f-707f-4fe4-a0f0-75cbac227a9e',
  type: 'ds44',
  name: 'Cumplimiento del DS 44',
  itemPrefix: 'fuf',
  // prettier-ignore
  sections: {
    'Sistema de gestión': [
      [1, 'El sistema de gestión cuenta con política, estructura, planificación, auditoría y acciones de mejora.', ds44(22, 64)],
    ],
    'Identificación de peligros y evaluación de riesgos': [
      [2, 'La matriz de riesgos abarca todos los procesos, tareas y puestos de trabajo.', ds44(7)],
      [3, 'La matriz considera los riesgos ergonómicos, psicosociales y de violencia, y los accidentes ocurridos, con enfoque de género.', ds44(7)],
      [4, 'La matriz está disponible en el lugar de trabajo y se dio a conocer al personal.', ds44(7)],
      [5, 'La matriz indica los peligros, la evaluación y el nivel de cada riesgo, y sus medidas de control.', ds44(7)],
      [6, 'La matriz tiene fecha y se revisa cada año y después de un cambio, un accidente o una enfermedad profesional.', ds44(7, 64)],
      [7, `Se aplicó la autoevaluación del organismo administrador. ${upTo25}`, ds44(64)],
    ],
    'Programa de trabajo': [
      [8, 'El programa de trabajo preventivo se elaboró o actualizó dentro de los 30 días corridos siguientes a la matriz.', ds44(8)],
      [9, 'El programa consta por escrito y lo aprobó el representante legal.', ds44(8)],
      [10, 'El programa fija medidas, plazos y responsables, y aborda alcohol y drogas, vida saludable y, si corresponde, conducción de vehículos.', ds44(8)],
      [11, 'El programa se difundió al personal y el comité paritario, si lo hay, recibió una copia.', ds44(8)],
      [12, 'Quienes usan máquinas y equipos conocen sus riesgos y manuales, tienen un procedimiento de trabajo seguro y están capacitados.', ds44(10)],
      [13, 'Se da prioridad a la protección colectiva antes de recurrir a los elementos de protección personal (EPP).', ds44(12)],
      [14, 'Los EPP se entregan sin costo para el personal.', ds44(13)],
      [15, 'Los EPP son adecuados al riesgo de cada tarea.', ds44(13)],
      [16, 'Los EPP cuentan con certificación o registro.', ds44(13)],
      [17, 'Existe un procedimiento para el uso, la mantención y el recambio de los EPP.', ds44(13)],
      [18, 'Quienes usan EPP recibieron una capacitación de al menos una hora sobre ellos.', ds44(13)],
      [19, 'La capacitación en EPP está registrada, con los resultados de su evaluación.', ds44(13)],
      [20, 'El cumplimiento del programa se evalúa cada año.', ds44(14, 52)],
    ],
    'Información y formación': [
      [21, 'Cada persona es informada de sus riesgos antes de empezar a trabajar y cada vez que cambian sus condiciones de trabajo.', ds44(15)],
      [22, 'La información de riesgos cubre el lugar de trabajo, los riesgos y sus medidas, los procedimientos seguros, las sustancias y las emergencias.', ds44(15, 19)],
      [23, 'El personal recibe una capacitación en prevención de 8 horas o más, al menos cada dos años.', ds44(16)],
      [24, 'La capacitación cubre riesgos, efectos en la salud, medidas preventivas, prestaciones del seguro, centro de atención, emergencias, señalización e incendios.', ds44(16)],
    ],
    'Consulta y participación': [
      [25, 'Se consulta a los representantes del personal en las materias de seguridad y salud.', ds44(17, 37, 71)],
    ],
    'Riesgo grave e inminente y emergencias': [
      [26, 'Ante un riesgo grave e inminente se avisa al personal, se detiene el trabajo y se evacúa el lugar.', ds44(18)],
      [27, 'El centro de trabajo cuenta con un plan de emergencias.', ds44(19)],
      [28, 'El plan de emergencias se ensayó con un simulacro en los últimos doce meses.', ds44(19)],
    ],
    'Coordinación entre empleadores': [
      [29, 'Los empleadores que comparten el lugar de trabajo coordinan sus medidas de prevención.', ds44(20)],
    ],
    'Comité paritario y delegado': [
      [30, `El comité paritario está constituido. ${siteAbove25}`, ds44(23)],
      [31, `Los integrantes del comité hicieron el curso de orientación en sus primeros seis meses. ${siteAbove25}`, ds44(32)],
      [32, `La constitución del comité se registró en la Dirección del Trabajo dentro de los 15 días hábiles siguientes a la elección. ${siteAbove25}`, ds44(36)],
      [33, `El comité dispone de las facilidades y los medios para funcionar. ${siteAbove25}`, ds44(37)],
      [34, `El comité se reúne cada mes y, cuando corresponde, en forma extraordinaria. ${siteAbove25}`, ds44(39)],
      [35, `Las actas del comité recogen los temas tratados, los acuerdos y sus plazos. ${siteAbove25}`, ds44(39, 42)],
      [36, `Los acuerdos del comité se comunican por escrito al empleador. ${siteAbove25}`, ds44(42)],
      [37, `El comité recibe la documentación de prevención de riesgos. ${siteAbove25}`, ds44(46)],
      [38, `El comité ejerce sus funciones y puede demostrarlo. ${siteAbove25}`, ds44(47)],
      [39, `Hay un delegado de seguridad y salud en el trabajo en ejercicio. ${siteOf10To25}`, ds44(37, 64, 66)],
      [40, `El delegado se elige cada dos años y la elección consta en un acta. ${siteOf10To25}`, ds44(66)],
    ],
    'Departamento de prevención': [
      [41, `Existe un departamento de prevención dirigido por un experto con registro vigente. ${above100}`, ds44(50, 55)],
      [42, `El departamento de prevención cuenta con los medios y el personal que necesita. ${above100}`, ds44(51)],
      [43, `El departamento de prevención ejerce sus funciones y puede demostrarlo. ${above100}`, ds44(52)],
      [44, `La categoría y la jornada del experto son las que corresponden a la empresa. ${above100}`, ds44(54, 55)],
      [45, `Se lleva registro de la asistencia del experto. ${above100}`, ds44(55)],
      [46, `Los registros y las tasas de accidentabilidad, frecuencia y gravedad están al día y separados por sexo. ${above100}`, ds44(73, 74)],
      [47, `La tasa anual de accidentabilidad y el registro de accidentes están al día. ${upTo100}`, ds44(75)],
      [48, `El encargado de la gestión del riesgo, si se designó, fue capacitado por el organismo administrador. ${upTo100}`, ds44(65)],
    ],
    'Reglamento interno': [
      [49, 'El reglamento interno está vigente, se entregó a cada persona y se remitió a la autoridad.', ds44(56, 57)],
      [50, 'El reglamento se envió para observaciones 30 días antes de empezar a regir.', ds44(57)],
      [51, 'El reglamento se revisó en los últimos doce meses.', ds44(57)],
      [52, 'El reglamento contiene preámbulo, disposiciones generales, obligaciones, prohibiciones y sanciones.', ds44(58)],
    ],
    'Mapas de riesgos': [
      [53, 'Los mapas de riesgos están publicados en lugares visibles.', ds44(62)],
    ],
    'Vigilancia': [
      [54, 'Los lugares con exposición a agentes de riesgo están en un programa de vigilancia ambiental.', ds44(67)],
      [55, 'Las personas expuestas están en un programa de vigilancia de la salud.', ds44(67)],
      [56, 'El personal dispone del tiempo para asistir a los exámenes del organismo administrador.', ds44(68)],
    ],
    'Traslado y medidas prescritas': [
      [57, 'Quien tiene una enfermedad profesional fue trasladado a un puesto sin exposición a lo que la causó.', ds44(69)],
      [58, 'Se cumplieron las medidas que ordenaron los fiscalizadores, el organismo administrador o el comité paritario.', ds44(70)],
    ],
    'Investigación': [
      [59, 'Los accidentes y las enfermedades profesionales se investigan, con enfoque de género.', ds44(71)],
    ],
    'Registro': [
      [60, 'Los registros de la gestión preventiva se conservan y están a disposición de los fiscalizadores.', ds44(72)],
    ],
  },
});
