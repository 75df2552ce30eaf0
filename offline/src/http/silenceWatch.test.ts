import {SilenceWatch, SILENT_MS} from './silenceWatch';

test('only a silent request is cut, and only when that is asked', () => {
  jest.useFakeTimers();
  const cut = jest.fn();
  const watch = new SilenceWatch(cut);
  watch.cutIfSilent();
  jest.advanceTimersByTime(SILENT_MS - 1);
  watch.noteProgress();
  jest.advanceTimersByTime(10 * SILENT_MS);
  expect(cut).not.toHaveBeenCalled();
  watch.cutIfSilent();
  expect(cut).toHaveBeenCalledTimes(1);
});
