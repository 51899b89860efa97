import { kinds, LIMITS, pointsOf } from '@icc/domain';
import { letterShape } from '@icc/domain/letter-shape';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pass, press } from '../../test/phone';
import { renderUi } from '../../test/render';
import { TracingPlayer } from './tracing';
import { letterWindow } from './tracing/letter-window';

jest.useFakeTimers();

const TA = letterShape('ت', 'isolated');
const SLATE = 400;
const { left, top, side } = letterWindow(TA);
const onSlate = ({ x, y }) => ({ x: ((x - left) * SLATE) / side, y: ((y - top) * SLATE) / side });

async function setUp(model = []) {
  const question = { letter: 'ت', form: 'isolated', shape: TA, model };
  const onRender = jest.fn();
  function Exercise() {
    const [answer, setAnswer] = useState(null);
    onRender(answer);
    return <TracingPlayer question={question} answer={answer} onChange={setAnswer} marks={null} />;
  }
  await renderUi(<Exercise />);
  const slate = screen.getByRole('img', { name: /Tracing area/ });
  fireEvent(slate, 'layout', { nativeEvent: { layout: { width: SLATE } } });
  await pass();
  return { question, onRender, answer: () => onRender.mock.lastCall[0] };
}

async function touch(events) {
  await act(async () => fireGestureHandler(getByGestureTestId('trace'), events));
  await pass();
}

const draw = (stroke) => touch(pointsOf(stroke).map(onSlate));

/** A finger that doesn't move never makes the gesture active. */
const tap = ([x, y]) =>
  touch([State.BEGAN, State.FAILED].map((state) => ({ state, ...onSlate({ x, y }) })));

test('it says what is missing at each step, and a complete trace earns the mark', async () => {
  const { question, answer } = await setUp();
  await tap(TA.dots[0]);
  expect(screen.getByText(/Trace the dashed part/)).toBeOnTheScreen();
  await press('Undo');

  for (const stroke of TA.strokes) await draw(stroke);
  expect(screen.getByText('Now tap the 2 dots.')).toBeOnTheScreen();
  await tap(TA.dots[0]);
  expect(screen.getByText('Now tap the dot.')).toBeOnTheScreen();
  await tap(TA.dots[1]);
  expect(screen.getByText('The letter is complete.')).toBeOnTheScreen();
  expect(kinds.tracing.mark({ question }, answer())).toMatchObject({ earned: 1, outOf: 1 });
});

test('a stray line is pointed out, and Clear starts again', async () => {
  const { answer } = await setUp();
  await draw([10, 10, 60, 20, 120, 10]);
  expect(screen.getByText(/Stay inside the letter/)).toBeOnTheScreen();
  await press('Clear');
  expect(answer()).toEqual({ strokes: [] });
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('the screen is drawn once for a stroke, however many points it has', async () => {
  const { onRender } = await setUp();
  const { onBegin, onUpdate, onFinalize } = getByGestureTestId('trace').handlers;
  onRender.mockClear();
  await act(async () => onBegin({ x: 0, y: 0 }));
  for (let x = 1; x < 50; x++) await act(async () => onUpdate({ x, y: x }));
  await act(async () => onFinalize());
  expect(onRender).toHaveBeenCalledTimes(1);
});

test('scribbling off the slate and past the limit still gives an answer that the server takes', async () => {
  const { answer } = await setUp();
  for (let count = 0; count <= LIMITS.strokes; count++) await draw([-50, 10, 160, 160, 900, 400]);
  expect(kinds.tracing.answer.isValidSync(answer())).toBe(true);
  expect(screen.getByText(/no room for more/)).toBeOnTheScreen();
});

test("the teacher's trace plays first, gives way to the finger, and plays again when asked", async () => {
  await setUp(TA.strokes);
  const inkLength = () => screen.getByTestId('model').props.d.length;
  const atFirst = inkLength();
  await pass(500);
  expect(inkLength()).toBeGreaterThan(atFirst);

  await tap(TA.dots[0]);
  expect(screen.queryByTestId('model')).toBeNull();
  await press('Show me');
  expect(inkLength()).toBe(atFirst);
  await pass(30_000);
  expect(screen.queryByTestId('model')).toBeNull();
});

test('with no trace from the teacher, no pen order is made up', async () => {
  await setUp();
  expect(screen.queryByRole('button', { name: 'Show me' })).toBeNull();
  expect(screen.queryByTestId('model')).toBeNull();
});
