import { setTimeout } from 'node:timers/promises';
import { endLiveClass, joinLiveClass, openLiveClass, roomStatus } from '../support/live';
import { press, shown, signIn } from '../support/student-app';
import { expect, HOME_PORT, test } from './support/fixtures';
import {
  countFromNow,
  follows,
  hears,
  printTime,
  receivesOnly,
  sees,
  timeNextFrame,
  tracksOf,
} from './support/statistics';

// One class, from its opening to its end.
test.describe.configure({ mode: 'serial' });

const CUT_MS = 20_000;

const everyone = (pages, check) => Promise.all(pages.map((page) => check(page)));
const isLive = (page) => expect(roomStatus(page, 'Live')).toBeVisible();
const isReconnecting = (page) => expect(roomStatus(page, 'Reconnecting…')).toBeVisible();
const isCutOff = (page) => expect.poll(() => tracksOf(page)).toEqual([]);

async function letAminaRecite({ teacher, amina, bilal }) {
  await teacher.getByRole('button', { name: /Give .*Amina.* the floor/ }).click();
  await press(amina, 'Speak');
  await Promise.all([hears(teacher), hears(bilal, { voices: 2 })]);
}

async function outlastCut({ amina, bilal }, network, what) {
  const cut = setTimeout(CUT_MS);
  await isReconnecting(amina);
  await Promise.all([receivesOnly(amina, 'video', 0), receivesOnly(amina, 'audio', 0)]);
  const bytes = await countFromNow(amina, 'video', 'bytesReceived');
  await Promise.all([follows(bilal), cut]);
  expect((await bytes()).filter(Boolean)).toEqual([]);
  await isReconnecting(amina);

  network.mend();
  await timeNextFrame(what, amina);
  await follows(amina);
  await isLive(amina);
}

test.beforeAll(async ({ site, pages }) => {
  const { teacher, classId, code } = await site.newClassroom();
  for (const displayName of ['Amina', 'Bilal', 'Yusuf']) {
    await signIn(pages[displayName.toLowerCase()], await site.newStudent({ code, displayName }));
  }
  await pages.amina.context().grantPermissions(['microphone']);
  await openLiveClass(pages.teacher, { teacher, classId });
});

test.afterEach(({ janus, pages }, { status }) => {
  if (status !== 'passed') console.log(janus.log());
  expect(pages.faults).toEqual([]);
});

test("three students decode the teacher's video and hear sound", async ({ pages }) => {
  await expect
    .poll(async () =>
      (await tracksOf(pages.teacher, 'outbound-rtp')).some((t) => t.framesSent > 20),
    )
    .toBe(true);

  for (const student of pages.students) {
    await joinLiveClass(student);
    await follows(student);
    await student.waitForFunction(() => globalThis.lastAt.loadeddata);
    const { pointerup, loadeddata } = await student.evaluate(() => globalThis.lastAt);
    printTime('From the tap to the first frame', loadeddata - pointerup);
  }
  await everyone(pages.students, follows);
});

test('a student is heard only while given the floor', async ({ pages }) => {
  const { teacher, amina, bilal } = pages;
  async function isUnheard() {
    await Promise.all([receivesOnly(teacher, 'audio', 0), receivesOnly(bilal, 'audio', 1)]);
    await expect.poll(() => tracksOf(amina, 'outbound-rtp')).toEqual([]);
  }

  await press(amina, 'Raise my hand');
  await isUnheard();

  await letAminaRecite(pages);
  expect(await tracksOf(amina, 'outbound-rtp')).toMatchObject([{ kind: 'audio' }]);

  await press(teacher, 'End the turn');
  await isUnheard();
});

test('a shared screen is decoded beside the camera, until it is stopped', async ({ pages }) => {
  await press(pages.teacher, 'Share your screen');
  await everyone(pages.students, (page) => sees(page, { pictures: 2, frames: 3 }));
  await expect(pages.amina.locator('video')).toHaveCount(2);

  await press(pages.teacher, 'Stop sharing');
  await everyone(pages.students, (page) => receivesOnly(page, 'video', 1));
});

test('audio only receives sound and no video at all', async ({ pages: { bilal } }) => {
  const audioOnly = bilal.getByRole('switch', { name: 'Audio only' });
  await audioOnly.click();
  await receivesOnly(bilal, 'video', 0);
  await hears(bilal);

  await audioOnly.click();
  await follows(bilal);
});

test('a teacher whose camera is off is still heard', async ({ pages: { teacher, students } }) => {
  await press(teacher, 'Turn the camera off');
  await everyone(students, (page) => receivesOnly(page, 'video', 0));
  await everyone(students, hears);

  await press(teacher, 'Turn the camera on');
  await everyone(students, follows);
});

test('media returns by itself after the network is cut for 20 s', async ({ pages, network }) => {
  network.cut();
  await outlastCut(pages, network, 'To resume after a cut of the network');
});

test('media returns both ways after it alone is cut for 20 s', async ({ pages, network }) => {
  await letAminaRecite(pages);
  network.cutAllBut(HOME_PORT);
  await outlastCut(pages, network, 'To resume after a cut of media alone');
  await hears(pages.teacher);
  await press(pages.teacher, 'End the turn');
});

test('the picture keeps moving at 300 kbit/s', async ({ pages: { amina }, network }) => {
  network.limitTo(300);
  await setTimeout(3_000);
  await Promise.all([sees(amina, { frames: 60 }), hears(amina)]);
  network.mend();
});

test('media goes by TCP where UDP is blocked', async ({ pages: { amina }, network }) => {
  network.blockUdp();
  await setTimeout(2_000);
  await follows(amina);
  network.mend();
});

test('the class heals when Janus is killed', async ({ pages, janus }) => {
  await janus.kill();
  await everyone(pages.students, isReconnecting);
  await everyone(pages.students, isCutOff);

  await janus.start();
  await timeNextFrame('To resume once Janus is back', pages.amina);
  await everyone(pages.students, follows);
  await everyone(pages.students, isLive);
});

test('the class heals when the server is killed', async ({ pages, servers }) => {
  await servers.kill();
  await everyone(pages.students, isReconnecting);
  await everyone(pages.students, isCutOff);

  await servers.start();
  await timeNextFrame('To resume once the server is back', pages.amina);
  await everyone(pages.students, follows);
  await everyone(pages.students, isLive);
});

test('a spent, altered or made-up ticket is refused, and brings no media', async ({ pages }) => {
  const { yusuf } = pages;
  let spent, swapped;
  await yusuf.route('**/tickets', async (route) => {
    const response = await route.fetch();
    const { ticket } = await response.json();
    spent ??= ticket;
    await route.fulfill({ headers: response.headers(), json: { ticket: swapped ?? ticket } });
  });
  await yusuf.reload();
  await sees(yusuf);

  const altered = spent.slice(0, 20) + (spent[20] === 'A' ? 'B' : 'A') + spent.slice(21);
  for (swapped of [spent, altered, 'x'.repeat(spent.length)]) {
    await yusuf.reload();
    await expect(shown(yusuf, 'Class not open')).toBeVisible();
    expect(await yusuf.evaluate(() => globalThis.peers.length)).toBe(0);
  }
});

test('media stops for a removed student, and for all when the class ends', async ({ pages }) => {
  const { teacher, amina, bilal } = pages;
  const row = teacher.getByRole('listitem').filter({ hasText: 'Bilal' });
  await row.getByRole('button').last().click();
  await teacher.getByRole('menuitem', { name: 'Remove from this live class' }).click();
  await expect(shown(bilal, 'You were removed from this live class')).toBeVisible();
  await isCutOff(bilal);
  await follows(amina);

  await endLiveClass(teacher);
  await expect(shown(amina, 'Class ended')).toBeVisible();
  await isCutOff(amina);
  await expect.poll(() => tracksOf(teacher, 'outbound-rtp')).toEqual([]);
});
