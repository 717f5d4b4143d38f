import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { resetFeed } from '../../src/api/generated';
import { fetchUrl } from '../support/apiClient';
import { getNextMonthRange, openNextMonth, pressStayBar } from '../support/calendar';
import {
  addMember,
  createOwnerWithProperty,
  createTestStay,
  fetchTestProperty,
} from '../support/factories';
import { pressButton } from '../support/interactions';
import { setNetworkState } from '../support/network';
import { renderApp } from '../support/renderApp';
import { openSharing, openSharingAsOwner } from '../support/sharing';

describe('the link', () => {
  test('is copied to the clipboard', async () => {
    const { property } = await openSharingAsOwner();
    await pressButton('Copy');
    expect(await screen.findByText('Link copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenLastCalledWith(property.feedUrl);
  });

  test('is passed to the share sheet', async () => {
    const { property, share } = await openSharingAsOwner();
    await pressButton('Share');
    expect(share.sharedTexts).toEqual([property.feedUrl]);
  });

  test('opens as a webcal URL', async () => {
    const { property } = await openSharingAsOwner();
    await pressButton('Subscribe on this phone');
    const { host, pathname } = new URL(property.feedUrl);
    expect(Linking.openURL).toHaveBeenLastCalledWith(`webcal://${host}${pathname}`);
  });

  test("comes with Google's steps when no app handles webcal", async () => {
    await openSharingAsOwner();
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));
    await pressButton('Subscribe on this phone');
    expect(await screen.findByText(/^No app on this phone can subscribe/)).toBeOnTheScreen();
    expect(screen.getByText(/calendar\.google\.com/)).toBeOnTheScreen();
  });

  test('has steps for the chosen calendar app', async () => {
    await openSharingAsOwner();
    await pressButton('Outlook');
    expect(screen.getByText(/Subscribe from web/)).toBeOnTheScreen();
  });
});

describe('Reset link', () => {
  test('acceptance check 10: the old URL returns 404 and the new one lists all stays', async () => {
    const { owner, property, dialog, share } = await openSharingAsOwner();
    await createTestStay(owner, property, { title: 'Ski trip', ...getNextMonthRange(5, 8) });
    await createTestStay(owner, property, { title: 'Painting', ...getNextMonthRange(10, 12) });
    expect((await fetchUrl(property.feedUrl)).status).toBe(200);

    await pressButton('Reset link');
    await dialog.pressConfirm();
    await screen.findByText('The new link is ready');
    await pressButton('Share');

    expect((await fetchUrl(property.feedUrl)).status).toBe(404);
    const feed = await fetchUrl(share.sharedTexts[0]!);
    expect(feed.data.match(/SUMMARY:.*/g)).toEqual(['SUMMARY:Ski trip', 'SUMMARY:Painting']);
  });

  test('keeps the link when the confirmation is cancelled', async () => {
    const { property, dialog } = await openSharingAsOwner();
    await pressButton('Reset link');
    await dialog.pressCancel();
    expect((await fetchUrl(property.feedUrl)).status).toBe(200);
  });

  test('is hidden from a maintainer', async () => {
    const { owner, property } = await createOwnerWithProperty();
    await openSharing(await addMember(owner, property, 'maintainer'));
    expect(screen.queryByText('Reset link')).not.toBeOnTheScreen();
  });
});

describe('the notice after a reset', () => {
  async function openCalendarAfterReset() {
    const { owner, property } = await createOwnerWithProperty();
    const viewer = await addMember(owner, property, 'viewer');
    const { data } = await resetFeed({ client: owner.client, path: { id: property.id } });
    await renderApp({ user: viewer });
    await pressButton(/Solbakken/);
    await screen.findByText(/^The calendar link was reset/);
    return { viewer, property, feedUrl: data.feedUrl };
  }

  test('leads from the calendar to the new link', async () => {
    const { feedUrl } = await openCalendarAfterReset();
    await pressButton('Get the new link');
    expect(await screen.findByText(feedUrl)).toBeOnTheScreen();
  });

  test('is dismissed on the server too', async () => {
    const { viewer, property } = await openCalendarAfterReset();
    await pressButton('Dismiss');
    await waitFor(async () => {
      expect((await fetchTestProperty(viewer, property)).notices).toEqual([]);
      expect(screen.queryByText(/^The calendar link was reset/)).not.toBeOnTheScreen();
    });
  });
});

describe('Download invite', () => {
  async function openStayAsViewer() {
    const { owner, property } = await createOwnerWithProperty();
    await createTestStay(owner, property, {
      guestEmail: 'sara@example.com',
      ...getNextMonthRange(5, 8),
    });
    const { share } = await openNextMonth(await addMember(owner, property, 'viewer'));
    await pressStayBar('sara@example.com');
    await screen.findByText('Download invite');
    return { property, share };
  }

  test("shares an event with the feed's UID, SEQUENCE and dates", async () => {
    const { property, share } = await openStayAsViewer();
    await pressButton('Download invite');
    const linePattern = /^(UID:|SEQUENCE:|DTSTART;|DTEND;).*/gm;
    const feedLines = (await fetchUrl(property.feedUrl)).data.match(linePattern);
    expect(share.sharedFiles[0]?.content.match(linePattern)?.sort()).toEqual(feedLines.sort());
  });

  test("leaves out the guest's email address", async () => {
    const { share } = await openStayAsViewer();
    await pressButton('Download invite');
    expect(share.sharedFiles[0]?.content).toContain('SUMMARY:Solbakken: Booked');
    expect(share.sharedFiles[0]?.content).not.toContain('sara@');
  });

  test('works offline', async () => {
    const { share } = await openStayAsViewer();
    setNetworkState('offline');
    await pressButton('Download invite');
    expect(share.sharedFiles).toHaveLength(1);
  });

  test('opens one share sheet on a double tap', async () => {
    const { share } = await openStayAsViewer();
    const shareFile = jest.spyOn(share, 'shareCalendarFile').mockReturnValue(new Promise(() => {}));
    const button = screen.getByRole('button', { name: 'Download invite' });
    await userEvent.press(button);
    await userEvent.press(button);
    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  test('reports a share sheet that fails to open', async () => {
    const { share } = await openStayAsViewer();
    jest.spyOn(share, 'shareCalendarFile').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Download invite');
    expect(await screen.findByText(/^The invite could not be shared/)).toBeOnTheScreen();
  });
});
