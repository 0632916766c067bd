import { describe, expect, it } from 'vitest';

import { createSnippet, joinSnippets } from '../snippet';

function formatSnippet({ text, ranges }) {
  return ranges.reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
    text,
  );
}

describe('createSnippet', () => {
  it('keeps a text whose match fits, on one line', () => {
    expect(formatSnippet(createSnippet('Check\n\nthe CRM', 'crm', 30))).toBe('Check the [CRM]');
  });

  it('starts at a word shortly before a distant match', () => {
    const text = 'Every complaint that arrives by mail is logged in the CRM and answered';
    expect(formatSnippet(createSnippet(text, 'crm', 30))).toBe('…is logged in the [CRM] and answered');
  });

  it('counts a Chinese character as two columns', () => {
    const snippet = createSnippet('客户关系管理系统的订单处理模块', '模块', 20);
    expect(formatSnippet(snippet)).toBe('…的订单处理[模块]');
  });

  it('cuts the end without splitting a surrogate pair', () => {
    expect(formatSnippet(createSnippet('CRM😀😀😀', 'crm', 30, 3))).toBe('[CRM]😀…');
  });
});

describe('joinSnippets', () => {
  it('shifts the ranges and omits empty parts', () => {
    const snippet = joinSnippets(['Property', false, '', createSnippet('System = CRM-01', 'crm', 30)]);
    expect(formatSnippet(snippet)).toBe('Property · System = [CRM]-01');
  });
});
