import { sortBy } from 'es-toolkit';
import {
  buildIssueRequest,
  createBase64Image,
  createSite,
  createSiteFixture,
  createSupervisor,
  createZone,
  registerPushToken,
} from '../support/backend/fixtures';
import {
  getTestTime,
  dependencies,
  expectRefusal,
  getPushMessages,
  readAllDocuments,
  readCollection,
} from '../support/backend/testBackend';

let manager, site, zone, member, request;

beforeEach(async () => {
  ({ manager, site, zone, member } = await createSiteFixture());
  await registerPushToken(manager);
  request = buildIssueRequest(zone, {
    photos: [await createBase64Image('red'), await createBase64Image('blue')],
  });
});

function submitIssue(overrides = {}) {
  return member.callFunction('submitIssue', { ...request, ...overrides });
}

async function readPhotos(user) {
  const { urls } = await user.callFunction('getIssuePhotoUrls', request);
  return urls.map((url) => url.replace('data:image/jpeg;base64,', ''));
}

function padPhoto(byteCount) {
  return Buffer.concat([Buffer.from(request.photos[0], 'base64')], byteCount).toString('base64');
}

describe('submitIssue', () => {
  test('stores an open issue with its photos', async () => {
    await submitIssue();

    expect(await readCollection('issues')).toMatchObject([
      {
        status: 'open',
        siteId: site.id,
        zoneName: 'Lobby',
        memberName: 'Rosa Díaz',
        text: 'Out of soap',
        resolvedAt: null,
      },
    ]);
    expect(await readPhotos(manager)).toEqual(request.photos);
  });

  test("sends a push to the site's recipients only", async () => {
    await registerPushToken(await createSupervisor(manager, [site.id], 'es'));
    await registerPushToken(await createSupervisor(manager, []));

    await submitIssue();

    expect(sortBy(getPushMessages(), ['title'])).toMatchObject([
      {
        title: 'New issue at Gym North',
        body: 'Lobby: Out of soap',
        data: { type: 'issue', issueId: request.issueId, siteId: site.id },
      },
      { title: 'Nuevo problema en Gym North' },
    ]);
  });

  test('yields one issue, every photo and one push after MediaStore fails on the second photo', async () => {
    const { put } = dependencies.mediaStore;
    jest
      .spyOn(dependencies.mediaStore, 'put')
      .mockImplementationOnce(put)
      .mockRejectedValueOnce(new Error('Injected put failure'));
    await expectRefusal(submitIssue(), 'media_unavailable');
    expect(await readCollection('issues')).toEqual([]);

    await submitIssue();

    expect(await readCollection('issues')).toHaveLength(1);
    expect(await readPhotos(manager)).toEqual(request.photos);
    expect(getPushMessages()).toHaveLength(1);
  });

  test('sends one push for concurrent submissions', async () => {
    await Promise.all([submitIssue(), submitIssue(), submitIssue()]);

    expect(getPushMessages()).toHaveLength(1);
  });

  test('accepts four photos and a text at their limits', async () => {
    await submitIssue({ text: 'x'.repeat(1_000), photos: Array(4).fill(padPhoto(700_000)) });

    expect(await readPhotos(manager)).toHaveLength(4);
  });

  test.each([
    ['a fifth photo', 'invalid_request', () => ({ photos: Array(5).fill(request.photos[0]) })],
    [
      'an oversized photo',
      'photo_too_large',
      () => ({ photos: [request.photos[0], padPhoto(700_001)] }),
    ],
    [
      'a PNG',
      'photo_not_jpeg',
      async () => ({ photos: [request.photos[0], await createBase64Image('red', 'png')] }),
    ],
    ['a truncated JPEG', 'photo_not_jpeg', () => ({ photos: [request.photos[0].slice(0, 100)] })],
    ['1,001 characters', 'invalid_request', () => ({ text: 'x'.repeat(1_001) })],
    ["another member's issue", 'member_mismatch', () => ({ memberId: 'another-member' })],
    [
      "a site that is not the member's",
      'site_not_assigned',
      async () => ({ zoneId: (await createZone(manager, await createSite(manager))).id }),
    ],
  ])('refuses %s as %s and stores nothing', async (_description, reason, buildOverrides) => {
    const overrides = await buildOverrides();
    const putSpy = jest.spyOn(dependencies.mediaStore, 'put');
    const documentsBefore = await readAllDocuments();

    await expectRefusal(submitIssue(overrides), reason);

    expect(await readAllDocuments()).toEqual(documentsBefore);
    expect(putSpy).not.toHaveBeenCalled();
  });

  test.each([
    ['keeps a past', getTestTime('07:00'), getTestTime('07:00')],
    ['replaces a future', getTestTime('09:00', 30), getTestTime('09:00')],
  ])('%s createdAt', async (_description, createdAt, expectedCreatedAt) => {
    await submitIssue({ createdAt: createdAt.toISOString() });

    expect(await readCollection('issues')).toMatchObject([{ createdAt: expectedCreatedAt }]);
  });
});

describe('a stored issue', () => {
  beforeEach(() => submitIssue());

  function resolveIssue(user, resolutionNote = 'Refilled') {
    return user.callFunction('resolveIssue', { issueId: request.issueId, resolutionNote });
  }

  test('is resolved by an assigned supervisor, with who, when and the note', async () => {
    const supervisor = await createSupervisor(manager, [site.id]);

    await resolveIssue(supervisor);

    expect(await readCollection('issues')).toMatchObject([
      {
        status: 'resolved',
        resolutionNote: 'Refilled',
        resolvedBy: supervisor.id,
        resolvedByName: 'Sam Ortiz',
        resolvedAt: getTestTime('09:00'),
      },
    ]);
  });

  test('keeps its first resolution', async () => {
    await resolveIssue(manager, 'First');
    await resolveIssue(manager, 'Second');

    expect(await readCollection('issues')).toMatchObject([{ resolutionNote: 'First' }]);
  });

  test('stays resolved after a replay', async () => {
    await resolveIssue(manager);

    await submitIssue();

    expect(await readCollection('issues')).toMatchObject([{ status: 'resolved' }]);
  });

  test('is refused to an unassigned supervisor', async () => {
    const supervisor = await createSupervisor(manager, []);

    await expectRefusal(readPhotos(supervisor), 'site_not_assigned');
    await expectRefusal(resolveIssue(supervisor), 'site_not_assigned');
  });
});
