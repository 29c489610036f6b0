import type { HolidayLink, Task } from '@plotling/contract';
import type { TestGardener } from './test-server';

/** The offsets are days from the garden's today. */
export async function addHolidayLink(
  owner: TestGardener,
  startOffset = 0,
  endOffset = 6,
): Promise<HolidayLink> {
  const dates = { startsOn: owner.getDate(startOffset), endsOn: owner.getDate(endOffset) };
  return (await owner.put<{ link: HolidayLink }>('/holiday-link', dates)).link;
}

/** Submits the form of the visitor's page. */
export function submitRoundForm(
  link: HolidayLink,
  action: 'complete' | 'undo',
  tasks: Task[],
): Promise<Response> {
  const body = new URLSearchParams({ action, taskIds: tasks.map((task) => task.id).join(',') });
  return fetch(link.url, { method: 'POST', body });
}
