import { translatePath } from '../path';
import { ALIGNMENT_FACTORS } from '../text/layout-text';
import type { Figure } from './figure';

/**
 * A figure that fills the largest box of `aspectRatio` (width / height) in the node, on the side opposite its
 * text. `createParts` receives the size of that box.
 */
export function fitFigure(aspectRatio: number, createParts: Figure['createParts']): Figure {
  return {
    createParts: (width, height, context) => {
      const boxWidth = Math.min(width, height * aspectRatio);
      const boxHeight = boxWidth / aspectRatio;
      const x = (width - boxWidth) * (1 - ALIGNMENT_FACTORS[context.alignment]);
      const y = (height - boxHeight) * (1 - ALIGNMENT_FACTORS[context.position]);
      return createParts(boxWidth, boxHeight, context).map((part) => ({
        ...part,
        data: translatePath(part.data, x, y),
      }));
    },
  };
}

/** Like `fitFigure`, with no margin above and below the text. */
export function fitTallFigure(aspectRatio: number, createParts: Figure['createParts']): Figure {
  return { ...fitFigure(aspectRatio, createParts), getTextInsets: () => ({ top: 0, bottom: 0 }) };
}
