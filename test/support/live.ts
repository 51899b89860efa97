import { signInToConsole } from './console';
import { DESKTOP, expect } from './fixtures';
import { press } from './student-app';

// What a teacher and a student do in a live class.

export const WITH_CAMERA = { ...DESKTOP, permissions: ['camera', 'microphone'] };

export const roomStatus = (page, text) =>
  page.getByRole('status').getByText(text, { exact: true }).filter({ visible: true });

export const stage = (page) => page.getByRole('region', { name: 'Live class' });

export async function openLiveClass(desk, { teacher, classId }) {
  await signInToConsole(desk, teacher, `live/rooms/${classId}`);
  await expect(desk.getByLabel('Your camera')).toBeVisible();
  await press(desk, 'Open the class');
  await expect(roomStatus(desk, 'Live')).toBeVisible();
}

export async function joinLiveClass(phone) {
  await press(phone, 'Join the live class');
  await expect(roomStatus(phone, 'Live')).toBeVisible();
}

export async function endLiveClass(desk) {
  await press(desk, 'End the class');
  await press(desk, 'End for everyone');
  await expect(desk.getByRole('heading', { name: 'Class ended' })).toBeVisible();
}
