import { hasEntries, reduceListState } from './history-list-state';

const FIRST_ENTRY = { id: 'first', calculation: null };
const SECOND_ENTRY = { id: 'second', calculation: null };
const LIST = { status: 'loaded', sort: 'newest', entries: [FIRST_ENTRY], nextCursor: { id: 'first' } };
const NEXT_PAGE_EVENT = {
  type: 'nextPageLoaded',
  precedingList: LIST,
  page: { entries: [SECOND_ENTRY], nextCursor: { id: 'second' } },
};

function applyEvents(...events) {
  return events.reduce(reduceListState, LIST);
}

test('appends a page once when it is requested twice', () => {
  expect(applyEvents(NEXT_PAGE_EVENT, NEXT_PAGE_EVENT).entries).toEqual([FIRST_ENTRY, SECOND_ENTRY]);
});

test('does not restore an entry that was deleted while a page loaded', () => {
  expect(applyEvents({ type: 'entryDeleted', id: 'first' }, NEXT_PAGE_EVENT).entries).toEqual([SECOND_ENTRY]);
});

test('discards a page that arrives after all entries were deleted', () => {
  expect(applyEvents({ type: 'allEntriesDeleted' }, NEXT_PAGE_EVENT).entries).toEqual([]);
});

test('discards a page of the previous sort order', () => {
  const sortEvent = {
    type: 'firstPageLoaded',
    sort: 'function',
    page: { entries: [FIRST_ENTRY], nextCursor: LIST.nextCursor },
  };

  expect(applyEvents(sortEvent, NEXT_PAGE_EVENT).entries).toEqual([FIRST_ENTRY]);
});

test('has entries when the loaded ones are deleted and a page follows', () => {
  expect(hasEntries(applyEvents({ type: 'entryDeleted', id: 'first' }))).toBe(true);
});
