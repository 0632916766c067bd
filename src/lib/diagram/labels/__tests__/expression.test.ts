import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { evaluateExpression, MAX_RESULT_LENGTH } from '../expression';

function evaluate(expression, values = {}) {
  const valuesByToken = new Map(Object.entries(values));
  return evaluateExpression(expression, (_prefix, token) => valuesByToken.get(token) ?? null);
}

describe('evaluateExpression', () => {
  it.each([
    ['${name}\\n[${owner}]', 'CRM\n[Sales]'],
    ['${unknown} costs $5', '${unknown} costs $5'],
    ['${if:${owner}:yes}', 'yes'],
    ['${if:${blank}:yes}', ''],
    ['${if:${blank}:yes:no}', 'no'],
    ['${if:${owner}:Owner\\: ${owner}:none}', 'Owner: Sales'],
    ['${if:${owner}:${if:${blank}:a:b}:c}', 'b'],
    ['${if:${owner}:$5}', '$5'],
    ['${if:a:b:c:d}', '${if:a:b:c:d}'],
    ['${nvl:${blank}:${name}}', 'CRM'],
    ['${nvl:${owner}:${name}}', 'Sales'],
    ['${wordwrap:6:Front office}', 'Front \noffice'],
    ['${wordwrap:5:a b c warehouse d}', 'a b c \nwarehouse \nd'],
    ['${wordwrap:3:a b\\nc d}', 'a b\nc d'],
    ['a\\\\b', 'a\\b'],
  ])('evaluates %s', (expression, expected) => {
    expect(evaluate(expression, { name: 'CRM', owner: 'Sales', blank: ' ' })).toBe(expected);
  });

  it('expands tokens inside substituted values', () => {
    expect(evaluate('${outer}', { outer: '<${inner}>', inner: 'x' })).toBe('<x>');
  });

  it('separates arguments at a colon that came from a value', () => {
    expect(evaluate('${if:x:${time}}', { time: '10:30' })).toBe('10');
  });

  it('does not interpret replacement patterns in a value', () => {
    expect(evaluate('${name}', { name: '$& $1' })).toBe('$& $1');
  });

  it('stops when tokens refer to each other', () => {
    expect(evaluate('${a}', { a: '${b}', b: '${a}' })).toBe('${a}');
  });

  it('returns null if every pass yields new text', () => {
    expect(evaluate('${a}', { a: 'x${a}' })).toBeNull();
  });

  it('stops resolving tokens once the text exceeds the limit', () => {
    let callCount = 0;
    const result = evaluateExpression('${a}', () => {
      callCount++;
      return '${a}'.repeat(1000);
    });
    expect(result).toBeNull();
    expect(callCount).toBeLessThan(100);
  });

  it('resolves a limited number of tokens in a text that grows exponentially', () => {
    const resolveToken = vi.fn(() => '${a}${a}${a}');
    expect(evaluateExpression('${a}', resolveToken)).toBeNull();
    expect(resolveToken).toHaveBeenCalledTimes(500);
  });

  it('returns null for an expression longer than the limit', () => {
    expect(evaluate('${if:'.repeat(200_000))).toBeNull();
  });

  it('returns bounded text or null for any combination of tokens', () => {
    const fragment = fc.constantFrom(
      '${a}',
      '${b}',
      '${if:',
      '${nvl:',
      '${wordwrap:2:',
      '}',
      ':',
      '\\',
      'x y',
    );
    const text = fc.array(fragment, { maxLength: 12 }).map((fragments) => fragments.join(''));
    fc.assert(
      fc.property(text, text, text, (expression, a, b) => {
        expect(evaluate(expression, { a, b })?.length ?? 0).toBeLessThanOrEqual(2 * MAX_RESULT_LENGTH);
      }),
    );
  });
});
