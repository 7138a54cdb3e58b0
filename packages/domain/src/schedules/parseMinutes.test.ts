import { parseMinutes } from './parseMinutes';

test.each(['90', ' 90 ', '090', '90min', '90 Minutes', '90 minutos'])(
  'reads "%s" as 90',
  (text) => {
    expect(parseMinutes(text)).toBe(90);
  },
);

test.each(['', '1.5', '1:30', '20 hours', '-30', '1e2'])('reads "%s" as NaN', (text) => {
  expect(parseMinutes(text)).toBeNaN();
});
