import { getPageLayout } from './pageLayout';

test.each(['US', 'CA', 'MX'])('region %s prints on Letter', (regionCode) => {
  expect(getPageLayout(regionCode)).toMatchObject({ width: 612, height: 792 });
});

test.each(['ES', 'AR', 'GB', null])('region %s prints on A4', (regionCode) => {
  expect(getPageLayout(regionCode)).toMatchObject({ width: 595, height: 842 });
});
