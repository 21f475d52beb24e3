import { MILESTONES } from '../milestones';
import { getSource } from '../sources';
import { OXIMETER_GUIDE, QUIT_GUIDE } from '../trackerGuides';

test.each([...MILESTONES, OXIMETER_GUIDE, QUIT_GUIDE])(
  '"$title" cites known sources',
  ({ sourceIds }) => {
    expect(sourceIds.map(getSource)).not.toHaveLength(0);
  },
);

test('no milestone promises healed lungs', () => {
  expect(MILESTONES.map(({ body }) => body).join(' ')).not.toMatch(
    /heal|cure|revers|normal|recover/i,
  );
});
