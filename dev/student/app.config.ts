import app from '../../apps/student/app.json';

export default app.expo;
