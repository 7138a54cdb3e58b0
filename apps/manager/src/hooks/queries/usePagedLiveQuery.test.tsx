import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { advanceTime } from '../../testSupport/advanceTime';
import { useListCount, usePagedLiveQuery } from './usePagedLiveQuery';

beforeEach(() => jest.useFakeTimers());

/** Each item is older than the one before it. Snapshots arrive unordered, as merged ones do. */
async function renderList(itemCount) {
  const items = range(itemCount).map((index) => ({ id: `item-${index}`, date: new Date(-index) }));
  const client = new QueryClient();
  const fetchCount = jest.fn(async () => items.length);
  let emitSnapshot;

  function useCountedList() {
    const list = usePagedLiveQuery({
      queryKey: ['list'],
      countQueryKey: ['count'],
      getSortDate: (item) => item.date,
      createSubscription: (itemLimit) => (onData) => {
        emitSnapshot = () => onData(items.slice(0, itemLimit).reverse());
        setTimeout(emitSnapshot);
        return () => {};
      },
    });
    return { ...list, count: useListCount(list, ['count'], fetchCount) };
  }

  const { result } = renderHook(useCountedList, {
    wrapper: (props) => <QueryClientProvider client={client} {...props} />,
  });

  async function runAndSettle(action) {
    act(action);
    await advanceTime(50);
    await advanceTime(50);
  }

  await runAndSettle(() => {});
  return {
    result,
    items,
    fetchCount,
    loadNextPage: () => runAndSettle(result.current.loadNextPage),
    removeOldestItem: () => {
      items.pop();
      return runAndSettle(emitSnapshot);
    },
  };
}

test('the next page extends the list in order', async () => {
  const { result, items, loadNextPage } = await renderList(40);

  await loadNextPage();

  expect(result.current.query.data).toEqual(items);
});

test('counts a list of one page without the server', async () => {
  const { result, fetchCount } = await renderList(29);

  expect(result.current.count).toBe(29);
  expect(fetchCount).not.toHaveBeenCalled();
});

test('counts again when an item past the first page leaves the list', async () => {
  const { result, loadNextPage, removeOldestItem } = await renderList(40);
  await loadNextPage();

  await removeOldestItem();

  expect(result.current.count).toBe(39);
});
