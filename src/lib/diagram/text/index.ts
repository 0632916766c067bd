export { layoutText, measureTextBlock, type TextLayout, type TextLayoutOptions } from './layout-text';
export { getLineHeight, measureText } from './measure-text';
export { getTextStyle, type TextStyle } from './text-style';
