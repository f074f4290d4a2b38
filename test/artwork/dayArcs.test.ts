import { buildDayArcs } from '@/components/artwork/dayArcs';

test('8 hours of work span 60° on each side of the top', () => {
  const { work } = buildDayArcs({ workHours: 8, commuteHours: 0.5 }, 1);

  // 101 × sin 60° = 87.47 and 101 × cos 60° = 50.50.
  expect(work).toBe('M-87.47 -50.50A101 101 0 0 1 87.47 -50.50');
});

test('more than 12 hours of work take the large arc', () => {
  const { work } = buildDayArcs({ workHours: 16, commuteHours: 0 }, 1);

  expect(work).toBe('M-87.47 50.50A101 101 0 1 1 87.47 50.50');
});

test('a day without a commute has no commute arc', () => {
  expect(buildDayArcs({ workHours: 8, commuteHours: 0 }, 1).commute).not.toContain('A');
});

test('24 hours of work and commute leave no rest arc', () => {
  expect(buildDayArcs({ workHours: 20, commuteHours: 4 }, 1).rest).not.toContain('A');
});

test('half of the progress draws half of the hours', () => {
  expect(buildDayArcs({ workHours: 8, commuteHours: 2 }, 0.5)).toEqual(
    buildDayArcs({ workHours: 4, commuteHours: 1 }, 1),
  );
});

test('the work arc is not empty before the animation starts', () => {
  expect(buildDayArcs({ workHours: 8, commuteHours: 0.5 }, 0).work).toContain('A');
});
