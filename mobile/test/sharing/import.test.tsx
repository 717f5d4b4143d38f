import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { getNextMonthRange, listSavedStays } from '../support/calendar';
import { createCalendarFile, importTestEvents } from '../support/calendarFiles';
import { getDateFromToday } from '../support/dates';
import { addMember, createOwnerWithProperty, createTestStay } from '../support/factories';
import { pressButton } from '../support/interactions';
import { listRequests, setNetworkState } from '../support/network';
import { stubPickedDocument } from '../support/pickers';
import { openSharing, openSharingAsOwner } from '../support/sharing';

const THREE_EVENT_FILE = createCalendarFile([
  { title: 'Ski trip', ...getNextMonthRange(2, 5), lines: ['ATTENDEE:mailto:sara@example.com'] },
  { title: 'Painting', ...getNextMonthRange(10, 12) },
  { title: 'Roof repair', ...getNextMonthRange(20, 21) },
]);

async function pickFile(content: string | Uint8Array) {
  stubPickedDocument(content);
  await pressButton(/^Import \.ics file/);
}

async function previewMovedEvent() {
  const { owner, property } = await openSharingAsOwner();
  const event = { uid: 'moved', title: 'Painting' };
  await importTestEvents(owner, property, [{ ...event, ...getNextMonthRange(2, 5) }]);
  await pickFile(createCalendarFile([{ ...event, ...getNextMonthRange(10, 12) }]));
}

function findSummary(newCount: number | string, skippedCount: number, invalidCount: number) {
  return screen.findByText(
    `${newCount} new, ${skippedCount} skipped (already added), ${invalidCount} invalid`,
  );
}

test('acceptance check 7: a second import of a file skips its 3 events', async () => {
  const { owner, property } = await openSharingAsOwner();
  await pickFile(THREE_EVENT_FILE);
  expect(await findSummary(3, 0, 0)).toBeOnTheScreen();
  await pressButton('Import');
  await screen.findByText('3 stays imported');
  await pressButton('Done');

  await pickFile(THREE_EVENT_FILE);
  expect(await findSummary(0, 3, 0)).toBeOnTheScreen();
  expect(screen.getByText('There is nothing new to import from this file.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  expect(await listSavedStays(owner, property)).toHaveLength(3);
});

describe('the preview', () => {
  test('follows a progress bar', async () => {
    const { upload } = await openSharingAsOwner();
    jest.spyOn(upload, 'appendFile').mockReturnValueOnce(new Promise(() => {}));
    await pickFile(THREE_EVENT_FILE);
    expect(
      await screen.findByRole('progressbar', { name: 'Reading calendar.ics' }),
    ).toBeOnTheScreen();
  });

  test('saves nothing when cancelled', async () => {
    const { owner, property } = await openSharingAsOwner();
    await pickFile(THREE_EVENT_FILE);
    await pressButton('Cancel');
    expect(await listSavedStays(owner, property)).toEqual([]);
  });

  test("lists an invalid event's dates, nights and reason", async () => {
    const { owner, property } = await openSharingAsOwner();
    await createTestStay(owner, property, getNextMonthRange(5, 12));
    await pickFile(createCalendarFile([{ title: 'Fishing trip', ...getNextMonthRange(9, 11) }]));
    await findSummary(0, 0, 1);
    expect(screen.getByText(/^9 – 11 .* · 2 nights$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Overlaps Ingrid Berg \(5 – 12 /)).toBeOnTheScreen();
  });

  test('lists an event that has no dates', async () => {
    await openSharingAsOwner();
    await pickFile(createCalendarFile([{ title: 'Chimney sweep' }]));
    expect(await screen.findByText('Has a missing or impossible date')).toBeOnTheScreen();
  });

  test('says when a title and a note are truncated', async () => {
    await openSharingAsOwner();
    const lines = [`DESCRIPTION:${'n'.repeat(2001)}`];
    await pickFile(
      createCalendarFile([{ title: 't'.repeat(201), lines, ...getNextMonthRange(2, 5) }]),
    );
    expect(await screen.findByText(/^The title is too long/)).toBeOnTheScreen();
    expect(screen.getByText(/^The note is too long/)).toBeOnTheScreen();
  });

  test('shows both ranges of a known UID with other dates', async () => {
    await previewMovedEvent();

    expect(await screen.findByText(/^10 – 12 /)).toBeOnTheScreen();
    expect(screen.getByText(/^Kabino keeps its own dates: 2 – 5 /)).toBeOnTheScreen();
  });

  test('links to the stay of a known UID with other dates', async () => {
    await previewMovedEvent();

    await pressButton('Open stay');

    expect(await screen.findByRole('heading', { name: 'Painting' })).toBeOnTheScreen();
  });

  test('mounts only the first rows of 2,000 events', async () => {
    const events = Array.from({ length: 2000 }, (_, index) => ({
      title: 'Reserved',
      startDate: getDateFromToday(-index),
    }));
    await openSharingAsOwner();
    await pickFile(createCalendarFile(events));
    await findSummary('2,000', 0, 0);
    expect(screen.getAllByText('Reserved').length).toBeLessThan(100);
  });

  test('says when a file has no events', async () => {
    await openSharingAsOwner();
    await pickFile(createCalendarFile([]));
    expect(await screen.findByText(/^This file has no events/)).toBeOnTheScreen();
  });
});

describe('the commit', () => {
  test('shows the stays on the calendar', async () => {
    await openSharingAsOwner();
    await pickFile(THREE_EVENT_FILE);
    await pressButton('Import');
    await pressButton('Done');
    await pressButton('Back');
    expect(await screen.findByText('sara@example.com')).toBeOnTheScreen();
  });

  test('reports a result that differs from the preview', async () => {
    const { owner, property } = await openSharingAsOwner();
    await pickFile(THREE_EVENT_FILE);
    await findSummary(3, 0, 0);
    await createTestStay(owner, property, getNextMonthRange(11, 14));
    await pressButton('Import');
    expect(await findSummary(2, 0, 1)).toBeOnTheScreen();
    expect(screen.getByText(/the result differs from the preview/)).toBeOnTheScreen();
  });

  test('can be repeated after a timeout without picking the file again', async () => {
    await openSharingAsOwner();
    await pickFile(THREE_EVENT_FILE);
    await findSummary(3, 0, 0);
    setNetworkState('slow');
    await pressButton('Import');
    await screen.findByText(/^This is taking too long/);
    setNetworkState('online');
    await pressButton('Import');
    expect(await screen.findByText('3 stays imported')).toBeOnTheScreen();
  });
});

describe('picking a file', () => {
  test('refuses more than 2 MB without an upload', async () => {
    await openSharingAsOwner();
    await pickFile(new Uint8Array(2 * 1024 * 1024 + 1));
    expect(await screen.findByText('A calendar file can be at most 2 MB.')).toBeOnTheScreen();
    expect(listRequests()).not.toContain('POST /imports/preview');
  });

  test('explains a file that is not a calendar', async () => {
    await openSharingAsOwner();
    await pickFile('Shopping list');
    expect(await screen.findByText(/^This is not a calendar file/)).toBeOnTheScreen();
  });

  test('explains a file that the picker cannot read', async () => {
    await openSharingAsOwner();
    jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('Failed to read the document'));
    await pressButton(/^Import \.ics file/);
    expect(await screen.findByText(/^That file could not be opened/)).toBeOnTheScreen();
  });

  test('is disabled while the picker is open', async () => {
    await openSharingAsOwner();
    jest.mocked(getDocumentAsync).mockReturnValueOnce(new Promise(() => {}));
    await pressButton(/^Import \.ics file/);
    expect(screen.getByRole('button', { name: /^Import \.ics file/ })).toBeDisabled();
  });

  test('is disabled offline', async () => {
    await openSharingAsOwner();
    setNetworkState('offline');
    expect(screen.getByRole('button', { name: /^Import \.ics file/ })).toBeDisabled();
  });

  test('is available to a maintainer', async () => {
    const { owner, property } = await createOwnerWithProperty();
    await openSharing(await addMember(owner, property, 'maintainer'));

    await pickFile(THREE_EVENT_FILE);

    expect(await findSummary(3, 0, 0)).toBeOnTheScreen();
  });

  test('is hidden from a viewer', async () => {
    const { owner, property } = await createOwnerWithProperty();
    await openSharing(await addMember(owner, property, 'viewer'));
    expect(screen.queryByText('Import .ics file')).not.toBeOnTheScreen();
  });
});
