import { completion, startModelServer } from '../../adapters/openai-compatible/test/model-server';
import { scriptedDrafter } from '../../dev/stand-ins/models';
import { test as base } from './fixtures';
import { press } from './student-app';

/** It mishears the day, as a real model might. */
export const HEARD =
  'Homework for both Saturday classes: recite al-Ikhlas and two questions on lesson 1, due fry day';

async function answer({ path, body }, response) {
  if (path === '/inference') return { text: ` ${HEARD}\n` };
  const { messages: turns, response_format: asked } = body;
  const { request } = JSON.parse(turns[1].content);
  if (request.includes('never answered')) return undefined;
  if (request.includes('over the quota')) return void response.writeHead(429).end('{}');
  const { text } = await scriptedDrafter.reply({ turns, format: asked.json_schema });
  return completion({ content: text });
}

/** The production server, with its real adapter aimed at a local model server. */
export const test = base.extend({
  models: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const models = await startModelServer(answer);
      await provide(models);
      models.close();
    },
    { scope: 'worker' },
  ],
  settings: [
    ({ models: { url } }, provide) =>
      provide({
        DRAFTER_URL: `${url}/v1`,
        DRAFTER_MODEL: 'scripted',
        TRANSCRIBER_URL: `${url}/inference`,
      }),
    { scope: 'worker' },
  ],
});

export async function openAssistant(page) {
  await press(page, 'Assistant');
  const panel = page.getByRole('dialog', { name: 'Assistant' });
  return { panel, box: panel.getByRole('textbox', { name: 'What should I draft?' }) };
}
