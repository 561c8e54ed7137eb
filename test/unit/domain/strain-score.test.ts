import { scoreStrain } from '@/domain/scores/strain-score';

describe('scoreStrain', () => {
  test('weights the zones 1, 2 and 3 and scales the load to 21', () => {
    expect(scoreStrain({ fatBurn: 60, cardio: 30, peak: 10 })).toMatchObject({
      load: 150,
      value: 13.3,
    });
  });

  test('scores a day without zone time as 0', () => {
    expect(scoreStrain({ fatBurn: 0, cardio: 0, peak: 0 }).value).toBe(0);
  });

  test('gives no score without a record', () => {
    expect(scoreStrain(null).value).toBeNull();
  });
});
