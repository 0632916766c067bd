/** Returns the value of `$prefix{token}`, or `null` if the token stays literal text. `prefix` can be empty. */
type TokenResolver = (prefix: string, token: string) => string | null;

const MAX_PASS_COUNT = 9;
/** Counted over all passes. */
const MAX_TOKEN_COUNT = 500;
export const MAX_RESULT_LENGTH = 50_000;

// Each pattern stops at the start of the next token, so it matches innermost tokens only and scans in linear time.
const ARGUMENTS = String.raw`[^$}]*(?:\$(?![a-z:]*\{)[^$}]*)*`;
const VALUE_TOKEN = /\$([a-z:]*)\{([^{}]*)\}/g;
const CONDITION_TOKEN = new RegExp(String.raw`\$\{(if|nvl):(${ARGUMENTS})\}`, 'g');
const WORDWRAP_TOKEN = new RegExp(String.raw`\$\{wordwrap:(\d+):(${ARGUMENTS})\}`, 'g');

/** Splits `text` at the colons that no backslash escapes. */
function splitArguments(text: string): string[] {
  const values: string[] = [];
  let startIndex = 0;
  for (let index = 0; index < text.length; index += text[index] === '\\' ? 2 : 1) {
    if (text[index] !== ':') continue;
    values.push(text.slice(startIndex, index));
    startIndex = index + 1;
  }
  return [...values, text.slice(startIndex)];
}

function evaluateCondition(match: string, operator: string, argumentText: string): string {
  const values = splitArguments(argumentText);
  if (values.length < 2 || values.length > (operator === 'if' ? 3 : 2)) return match;
  const isBlank = values[0].trim() === '';
  if (operator === 'nvl') return isBlank ? values[1] : values[0];
  return isBlank ? (values[2] ?? '') : values[1];
}

function wrapLine(line: string, maxLength: number): string {
  let lineLength = 0;
  return line.replace(/([^ ]+) */g, (match: string, word: string) => {
    const needsBreak = lineLength > 0 && lineLength + word.length > maxLength;
    lineLength = (needsBreak ? 0 : lineLength) + match.length;
    return needsBreak ? `\n${match}` : match;
  });
}

function evaluateWordwrap(_match: string, maxLength: string, text: string): string {
  return text
    .split('\n')
    .map((line) => wrapLine(line, Number(maxLength)))
    .join('\n');
}

/**
 * Evaluates a label expression by repeated substitution until the text repeats.
 * Returns `null` if it exceeds `MAX_PASS_COUNT`, `MAX_TOKEN_COUNT` or `MAX_RESULT_LENGTH`.
 */
export function evaluateExpression(expression: string, resolveToken: TokenResolver): string | null {
  let text = expression.replace(/\\n/g, '\n');
  let length = text.length;
  let tokenCount = 0;
  const exceedsLimit = (): boolean => length > MAX_RESULT_LENGTH || tokenCount > MAX_TOKEN_COUNT;

  function substituteValue(match: string, prefix: string, token: string): string {
    tokenCount++;
    if (exceedsLimit()) return '';
    const value = resolveToken(prefix, token) ?? match;
    length += value.length - match.length;
    return value;
  }

  const previousTexts = new Set<string>();
  while (!previousTexts.has(text)) {
    if (previousTexts.size === MAX_PASS_COUNT) return null;
    previousTexts.add(text);
    text = text.replace(VALUE_TOKEN, substituteValue);
    if (exceedsLimit()) return null;
    text = text.replace(CONDITION_TOKEN, evaluateCondition).replace(WORDWRAP_TOKEN, evaluateWordwrap);
    length = text.length;
  }
  return text.replace(/\\([:\\])/g, '$1');
}
