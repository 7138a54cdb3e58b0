import { expect } from './fixtures';

/** How many rows of the tallest kind always fit the viewport. */
const COMPARED_ROW_COUNT = 4;

/** The first line of each mounted row, top to bottom. Recycled rows are out of order in the DOM. */
export function listRowTitles(rows) {
  return rows.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => element.querySelector('[dir]:not([aria-hidden] *)').textContent),
  );
}

/** Scrolls through a virtualized, paged list and checks that it has exactly `expectedTitles`. */
export async function expectListTitles(
  rows,
  expectedTitles,
  { rowLimit = expectedTitles.length } = {},
) {
  for (let index = 0; index < rowLimit; index += COMPARED_ROW_COUNT - 1) {
    const anchorRow = rows.filter({
      has: rows.page().getByText(expectedTitles[index], { exact: true }),
    });
    const listTitlesFromAnchor = async () => {
      await anchorRow.evaluateAll(([element]) => element?.scrollIntoView());
      const titles = await listRowTitles(rows);
      const anchorIndex = index === 0 ? 0 : titles.indexOf(expectedTitles[index]);
      return titles.slice(anchorIndex, anchorIndex + COMPARED_ROW_COUNT);
    };
    await expect
      .poll(listTitlesFromAnchor, { intervals: [25] })
      .toEqual(expectedTitles.slice(index, index + COMPARED_ROW_COUNT));
  }
}
