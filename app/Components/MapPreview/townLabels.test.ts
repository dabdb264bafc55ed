import { placeTownLabels } from './townLabels';

const FRAME = { width: 390, height: 180 };
const READING = { latitude: 51.45, longitude: -0.97 };

const labelOf = (name, centre) =>
  placeTownLabels(centre, FRAME, []).find((label) => label.name === name);

test("the pin's own town is named below it", () => {
  expect(labelOf('Reading', READING).side).toBe('below');
});

test('towns lie in their compass direction', () => {
  expect(labelOf('London', READING).box.left).toBeGreaterThan(FRAME.width / 2);
  expect(labelOf('Oxford', READING).box.top).toBeLessThan(FRAME.height / 2);
});

test('a town across the date line is in view, to the west', () => {
  const { box } = labelOf('Labasa', { latitude: -16.7, longitude: -179.9 });
  expect(box.left).toBeLessThan(FRAME.width / 2);
});

test('in a crowded region, names cover neither each other nor a reserved area', () => {
  const reserved = { left: 220, top: 120, width: 170, height: 60 };
  const labels = placeTownLabels({ latitude: 35.68, longitude: 139.76 }, FRAME, [reserved]);
  const boxes = [reserved, ...labels.map(({ box }) => box)];
  const isBefore = (a, b) => a.left + a.width <= b.left || a.top + a.height <= b.top;

  expect(labels.length).toBeGreaterThan(3);
  for (const a of boxes) {
    expect(boxes.filter((b) => b !== a && !isBefore(a, b) && !isBefore(b, a))).toEqual([]);
  }
});
