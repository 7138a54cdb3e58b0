import type { Site } from '@tidystamp/domain';
import { useState, type ReactNode } from 'react';
import { LogFilterBar, type LogFilter } from './LogFilterBar';
import { LogList } from './LogList';

const EMPTY_FILTER: LogFilter = { zoneId: null, memberId: null, dateRange: null };

export function LogTab({ site }: { site: Site }): ReactNode {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  return (
    <>
      <LogFilterBar site={site} filter={filter} onChange={setFilter} />
      <LogList
        // Each filter starts at the top of its own list.
        key={JSON.stringify(filter)}
        site={site}
        filter={filter}
        onClearFilters={() => setFilter(EMPTY_FILTER)}
      />
    </>
  );
}
