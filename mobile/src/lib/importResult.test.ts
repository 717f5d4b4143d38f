import type { ImportEvent, ImportReason, ImportResult, ImportStatus } from '../api/generated';
import { groupImportEvents, haveSameStatuses } from './importResult';

function createEvent(status: ImportStatus, reason: ImportReason | null = null) {
  return { status, reason } as ImportEvent;
}

function createResult(...statuses: ImportStatus[]) {
  return { events: statuses.map((status) => createEvent(status)) } as ImportResult;
}

describe('groupImportEvents', () => {
  test('puts invalid events and changed dates first', () => {
    const groups = groupImportEvents([
      createEvent('skipped', 'already_added'),
      createEvent('new'),
      createEvent('skipped', 'dates_changed'),
      createEvent('invalid', 'cancelled'),
    ]);
    expect(groups.map((group) => group.key)).toEqual(['invalid', 'changed', 'new', 'skipped']);
  });

  test('omits empty groups', () => {
    const events = [createEvent('new'), createEvent('new')];
    expect(groupImportEvents(events)).toEqual([{ key: 'new', data: events }]);
  });
});

describe('haveSameStatuses', () => {
  test('is true for equal results', () => {
    expect(haveSameStatuses(createResult('new', 'invalid'), createResult('new', 'invalid'))).toBe(
      true,
    );
  });

  test('is false when two events swap status and the counts stay equal', () => {
    expect(haveSameStatuses(createResult('new', 'invalid'), createResult('invalid', 'new'))).toBe(
      false,
    );
  });

  test('is false when a series gained an occurrence', () => {
    expect(haveSameStatuses(createResult('new'), createResult('new', 'new'))).toBe(false);
  });
});
