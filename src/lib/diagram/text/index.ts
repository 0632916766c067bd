export { layoutText, measureTextBlock, type TextLayout } from './layout-text';
export { getLineHeight, measureText } from './measure-text';
export { getTextStyle, type TextStyle } from './text-style';
