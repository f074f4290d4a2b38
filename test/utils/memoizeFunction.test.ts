import { memoizeFunction } from '@/utils/memoizeFunction';

test('returns the first result for a repeated argument', () => {
  const splitText = memoizeFunction((text: string) => [...text]);

  expect(splitText('ab')).toBe(splitText('ab'));
});

test('computes a result for each distinct argument', () => {
  const splitText = memoizeFunction((text: string) => [...text]);
  splitText('ab');

  expect(splitText('cd')).toEqual(['c', 'd']);
});

test('shares one result between arguments with equal keys', () => {
  const listValues = memoizeFunction<object, unknown[]>(Object.values, JSON.stringify);

  expect(listValues({ adults: 2 })).toBe(listValues({ adults: 2 }));
});
