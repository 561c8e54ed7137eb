import fc from 'fast-check';
import { getBandLabelBoxes } from '@/components/charts/geometry/baseline-layout';
import { fitLabels } from '@/components/charts/geometry/label-layout';

const createTicks = (labels) =>
  labels.map((label, index) => ({ label, xFraction: index / (labels.length - 1) }));
const getLabels = (boxes) => boxes.map(({ label }) => label);

function assertForEveryLayout(predicate) {
  const property = fc.property(
    fc.array(fc.string({ maxLength: 9 }), { minLength: 2, maxLength: 40, size: 'max' }),
    fc.integer({ min: 120, max: 400 }),
    fc.constantFrom(1, 1.35, 2),
    (labels, width, textScale) =>
      predicate(fitLabels(createTicks(labels), width, textScale), width),
  );
  fc.assert(property, { seed: 1 });
}

describe('fitLabels', () => {
  const TIMES = ['23:00', '01:00', '03:00', '05:00', '07:00'];

  test('keeps every label that fits', () => {
    expect(getLabels(fitLabels(createTicks(TIMES), 280, 1))).toEqual(TIMES);
  });

  test('drops alternate labels at 200% text size', () => {
    expect(getLabels(fitLabels(createTicks(TIMES), 280, 2))).toEqual(['23:00', '03:00', '07:00']);
  });

  test('returns no boxes without ticks', () => {
    expect(fitLabels([], 280, 1)).toEqual([]);
  });

  test('never overlaps labels', () => {
    assertForEveryLayout((boxes) =>
      boxes.slice(1).every((box, index) => box.left > boxes[index].left + boxes[index].width),
    );
  });

  test('never overruns the axis', () => {
    assertForEveryLayout((boxes, width) =>
      boxes.every((box) => box.left >= 0 && box.left + box.width <= width),
    );
  });
});

describe('getBandLabelBoxes', () => {
  test.each([
    ['separate labels for a wide band', 0.2, '56', ['54', '56']],
    ['one range for a narrow band', 0.01, '56', ['54–56']],
    ['one value for a constant baseline', 0, '54', ['54']],
  ])('gives %s', (_, radius, upperLabel, expected) => {
    const edges = [
      { xFraction: 0.5 - radius, label: '54' },
      { xFraction: 0.5 + radius, label: upperLabel },
    ];
    expect(getLabels(getBandLabelBoxes(edges, 300, 1))).toEqual(expected);
  });
});
