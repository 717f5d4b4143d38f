import { shareAsync } from 'expo-sharing';
import { systemShareSheet } from './systemShareSheet';

const mockContentByUri = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => {
    const uri = `${directory}/${name}`;
    return {
      uri,
      create: jest.fn(),
      write: (content: string) => mockContentByUri.set(uri, content),
    };
  }),
}));

const FILE_URI = 'file:///cache/stay.ics';
const calendarFile = { fileName: 'stay.ics', content: 'BEGIN:VCALENDAR' };

test('writes a calendar file to the cache directory', async () => {
  await systemShareSheet.shareCalendarFile(calendarFile);

  expect(mockContentByUri.get(FILE_URI)).toBe(calendarFile.content);
});

test('opens the share sheet with the iCalendar MIME type and UTI', async () => {
  await systemShareSheet.shareCalendarFile(calendarFile);

  expect(shareAsync).toHaveBeenLastCalledWith(FILE_URI, {
    mimeType: 'text/calendar',
    UTI: 'com.apple.ical.ics',
  });
});
