import { basename } from 'node:path';
import { describe, expect, it } from 'vitest';
import norwegian from '../../src/i18n/locales/nb.json' with { type: 'json' };
import {
  createTestMember,
  createTestProperty,
  createTestStay,
  createTestUser,
  setUpProperty,
} from '../support/factories.js';
import { requestFeed } from '../support/feed.js';
import { startTestServer } from '../support/testServer.js';

describe('GET /feed/:feedToken.ics', () => {
  it('serves a valid calendar for a property without stays', async () => {
    const { server, property } = await setUpProperty();

    const response = await requestFeed(server, property).expect(200);

    expect(response.headers['content-type']).toBe('text/calendar; charset=utf-8');
    expect(response.text.split('\r\n')).toEqual([
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Kabino//Calendar//EN',
      'CALSCALE:GREGORIAN',
      'NAME:Solbakken',
      'X-WR-CALNAME:Solbakken',
      'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
      'X-PUBLISHED-TTL:PT1H',
      'BEGIN:VTIMEZONE',
      'TZID:UTC',
      'BEGIN:STANDARD',
      'DTSTART:19700101T000000',
      'TZOFFSETFROM:+0000',
      'TZOFFSETTO:+0000',
      'END:STANDARD',
      'END:VTIMEZONE',
      'END:VCALENDAR',
      '',
    ]);
  });

  it('writes a stay as an all-day event without its note or guest email', async () => {
    const { server, property } = await setUpProperty();
    const stay = createTestStay(server, property, {
      kind: 'booked',
      guestEmail: 'ole@example.com',
      note: 'Door code 1234',
    });

    const { text } = await requestFeed(server, property);

    expect(text.slice(text.indexOf('BEGIN:VEVENT')).split('\r\n')).toEqual([
      'BEGIN:VEVENT',
      `UID:${stay.id}@app`,
      'DTSTAMP:20270701T100000Z',
      'DTSTART;VALUE=DATE:20270710',
      'DTEND;VALUE=DATE:20270714',
      'SUMMARY:Booked',
      'SEQUENCE:1',
      'END:VEVENT',
      'END:VCALENDAR',
      '',
    ]);
  });

  it.each([
    ['Midsummer', 'Midsummer'],
    [null, 'Ingrid Berg'],
    ['One\r\nEND:VEVENT', 'One END:VEVENT'],
  ])('summarizes a booking titled %j as %j', async (title, expectedSummary) => {
    const { server, owner, property } = await setUpProperty();
    createTestStay(server, property, { kind: 'booked', guestUserId: owner.id, title });

    const { text } = await requestFeed(server, property);

    expect(text).toContain(`\r\nSUMMARY:${expectedSummary}\r\n`);
  });

  it('labels an untitled block in the language of the first owner', async () => {
    const server = await startTestServer();
    const property = createTestProperty(server, createTestUser(server, { locale: 'nb' }));
    createTestMember(server, property, 'owner', { locale: 'en' });
    createTestStay(server, property);

    const { text } = await requestFeed(server, property);

    expect(text).toContain(`SUMMARY:${norwegian.stayKinds.blocked}\r\n`);
  });

  it('escapes the property name', async () => {
    const { server, owner } = await setUpProperty();
    const property = createTestProperty(server, owner, { name: 'Berg, Dahl; Co' });

    const { text } = await requestFeed(server, property);

    expect(text).toContain(String.raw`X-WR-CALNAME:Berg\, Dahl\; Co`);
  });

  it('folds lines at 75 bytes', async () => {
    const { server, property } = await setUpProperty();
    createTestStay(server, property, { title: `${'🏔å'.repeat(20)}${'a'.repeat(160)}` });

    const { text } = await requestFeed(server, property);

    expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBe(75);
  });

  it('returns 304 for the ETag of an unchanged feed', async () => {
    const { server, property } = await setUpProperty();
    createTestStay(server, property);
    const { headers } = await requestFeed(server, property);
    server.clock.advance({ minutes: 60 });

    const response = await requestFeed(server, property).set({ 'If-None-Match': headers.etag });

    expect(response.status).toBe(304);
  });

  it('returns the next SEQUENCE to a client whose ETag predates an edit', async () => {
    const { server, owner, property } = await setUpProperty();
    const stay = createTestStay(server, property);
    const { headers } = await requestFeed(server, property);
    await owner.api.put(`/stays/${stay.id}`).send({ ...stay, note: 'Changed' });

    const { text } = await requestFeed(server, property).set({ 'If-None-Match': headers.etag });

    expect(text).toContain('SEQUENCE:2\r\n');
  });

  it('logs the request without its token', async () => {
    const { server, property } = await setUpProperty();

    await requestFeed(server, property);

    expect(server.logEntries).not.toEqual([]);
    expect(JSON.stringify(server.logEntries)).not.toContain(basename(property.feedUrl, '.ics'));
  });
});
