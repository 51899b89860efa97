import { connection } from './connection';

test('a database is opened once, and again only after it failed to open or was lost', async () => {
  const open = jest
    .fn()
    .mockRejectedValueOnce(new Error('The disk is full.'))
    .mockResolvedValue('open');
  const database = connection(open);

  await expect(database()).rejects.toThrow('full');
  expect(await Promise.all([database(), database()])).toEqual(['open', 'open']);
  expect(open).toHaveBeenCalledTimes(2);

  const [lose] = open.mock.lastCall;
  lose();
  await database();
  expect(open).toHaveBeenCalledTimes(3);
});
