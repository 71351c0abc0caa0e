import { getFittedSize, getMaxOffset, getZoomedOffset } from './zoomGeometry';

const viewport = { width: 400, height: 800 };

it('fits a photo by its limiting side', () => {
  expect(getFittedSize({ width: 1600, height: 1200 }, viewport)).toEqual({
    width: 400,
    height: 300,
  });
  expect(getFittedSize({ width: 400, height: 1600 }, viewport)).toEqual({
    width: 200,
    height: 800,
  });
});

it('allows panning only along an axis on which the photo overflows', () => {
  expect(getMaxOffset({ width: 400, height: 300 }, viewport, 2)).toEqual({ x: 200, y: 0 });
});

it('keeps the focus point still while zooming', () => {
  expect(getZoomedOffset({ x: 0, y: 20 }, { x: 100, y: 0 }, 2)).toEqual({ x: -100, y: 40 });
});
