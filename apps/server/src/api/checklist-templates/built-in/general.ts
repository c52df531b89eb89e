import { checklist, ds594 } from './checklist';

export const general = checklist({
  id: 'efa60aaa-4d06-4c86-8a1d-8ae3a5d61ba4',
  type: 'general',
  name: 'Inspección general',
  itemPrefix: 'general',
  sections: {
    'Pisos, pasillos y orden': [
      [1, 'Los pisos están en buen estado y no son resbaladizos.', ds594(5)],
      [2, 'Los pasillos y las vías de circulación están despejados.', ds594(7)],
      [3, 'El lugar está limpio, ordenado y libre de plagas.', ds594(11)],
      [4, 'Las escaleras y plataformas tienen barandas y peldaños firmes.'],
      [5, 'Los materiales están almacenados de forma estable y en su lugar.', ds594(42)],
      [6, 'Las sustancias peligrosas están rotuladas y tienen su hoja de seguridad a mano.', ds594(42)],
    ],
    'Servicios básicos': [
      [7, 'Hay agua potable para todo el personal.', ds594(12)],
      [8, 'Los baños son suficientes, están limpios y funcionan.', ds594(21, 22, 23)],
      [9, 'Hay un baño a no más de 75 m de cada puesto de trabajo.', ds594(25)],
      [10, 'Quienes se cambian de ropa tienen un vestidor limpio, con casilleros.', ds594(27)],
      [11, 'El comedor está limpio y separado de las áreas de trabajo.', ds594(28)],
    ],
    'Ambiente e instalaciones': [
      [12, 'La ventilación mantiene el aire libre de polvo, humo y olores molestos.', ds594(32)],
      [13, 'La iluminación es suficiente para cada tarea.', ds594(103)],
      [14, 'Los tableros, enchufes y cables están protegidos y en buen estado.', ds594(39)],
      [15, 'Las instalaciones de gas están en buen estado y sin fugas.', ds594(39)],
    ],
    'Incendios y evacuación': [
      [16, 'Las salidas de emergencia están despejadas y se abren sin llave.', ds594(37)],
      [17, 'Los peligros, las vías de evacuación y las zonas de seguridad están señalizados.', ds594(37)],
      [18, 'Los materiales combustibles están lejos de las fuentes de calor y de chispas.', ds594(44)],
      [19, 'Hay extintores suficientes y del tipo adecuado.', ds594(45, 46)],
      [20, 'Los extintores están señalizados, accesibles y a no más de 1,30 m de altura.', ds594(47)],
      [21, 'Los extintores a la intemperie están dentro de un gabinete.', ds594(49)],
      [22, 'Los extintores tienen su mantención anual al día.', ds594(51)],
      [23, 'Todo el personal está capacitado para usar un extintor.', ds594(48)],
    ],
    'Protección personal, sol y calor': [
      [24, 'El personal recibe sus EPP sin costo y sabe usarlos.', ds594(53)],
      [25, 'Los EPP en uso están certificados.', ds594(54)],
      [26, 'El índice UV del día está publicado donde se trabaja al sol.', ds594('109 b')],
      [27, 'Se siguen las alertas de calor y hay un plan para enfrentarlas.', ds594('98 bis')],
    ],
  },
});
