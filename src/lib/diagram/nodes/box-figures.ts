import { createUniformInsets, type Figure } from './figure';
import { polygon, rect } from './shapes';

const CORNER_SIZE = 10;

export const BOX_FIGURES = {
  square: {
    createParts: (width, height) => [{ data: rect(0, 0, width, height) }],
    supportsDashes: true,
  },
  round: {
    createParts: (width, height) => [{ data: rect(0, 0, width, height, CORNER_SIZE) }],
    getCornerRadius: () => ({ width: CORNER_SIZE, height: CORNER_SIZE }),
    supportsDashes: true,
  },
  cut: {
    createParts: (width, height) => {
      const cut = Math.min(CORNER_SIZE, width / 2, height / 2);
      const right = width - cut;
      const bottom = height - cut;
      return [
        {
          data: polygon(
            [cut, 0],
            [right, 0],
            [width, cut],
            [width, bottom],
            [right, height],
            [cut, height],
            [0, bottom],
            [0, cut],
          ),
        },
      ];
    },
    getImageInsets: () => createUniformInsets(CORNER_SIZE / 2),
    supportsDashes: true,
  },
} satisfies Record<string, Figure>;
