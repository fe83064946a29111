import { createFigureFrames } from './figureFrames';
import { FIGURE_ANIMATIONS } from './figurePoses';

test.each(Object.entries(FIGURE_ANIMATIONS))(
  '%s ends on its first frame',
  (_movement, animation) => {
    const frames = createFigureFrames(animation);
    expect(frames.at(-1)).toEqual(frames[0]);
  },
);

test('puts the hip one leg length above the ground when the legs are straight', () => {
  const [frame] = createFigureFrames({ poses: [[0, 0, 0, 0, 0, 0, 0, 0, 0]], durationMs: 1000 });
  expect(frame.y).toBe(-42);
});
