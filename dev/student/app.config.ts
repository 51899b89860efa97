import app from '../../apps/student/app.json';

const { icon, android, web } = app.expo;

// Expo resolves an image's path from the project that it runs.
const fromHere = (path: string) => `../../apps/student/${path}`;

export default {
  ...app.expo,
  icon: fromHere(icon),
  android: { ...android, adaptiveIcon: { foregroundImage: fromHere(icon) } },
  web: { ...web, favicon: fromHere(web.favicon) },
};
